/** Each variant has its own identifier and scheme, so all three install side by side. */
const VARIANTS = {
  development: {
    name: "Sparkfold Dev",
    id: "app.sparkfold.dev",
    scheme: "sparkfold-dev",
    isRelease: false,
  },
  preview: {
    name: "Sparkfold Preview",
    id: "app.sparkfold.preview",
    scheme: "sparkfold-preview",
    isRelease: true,
  },
  production: { name: "Sparkfold", id: "app.sparkfold", scheme: "sparkfold", isRelease: true },
};

function getVariant(variantName) {
  if (!Object.hasOwn(VARIANTS, variantName)) {
    const names = Object.keys(VARIANTS).join(", ");
    throw new Error(`APP_VARIANT must be one of ${names}; received "${variantName}".`);
  }
  return VARIANTS[variantName];
}

module.exports = { getVariant };
