const { name, slug, version, scheme } = require("../../config/createAppConfig").createAppConfig({
  APP_VARIANT: "development",
});

module.exports = { name, slug, version, scheme, platforms: ["web"] };
