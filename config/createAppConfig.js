function createAppConfig() {
  return { name: "Sparkfold", slug: "sparkfold", version: "1.0.0", scheme: "sparkfold" };
}
module.exports = { createAppConfig };
