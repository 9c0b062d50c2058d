const { createAppConfig } = require("../config/createAppConfig");

/** A dev project only serves JavaScript, so it omits the icons and plugins of the native build. */
function createDevAppConfig(platforms) {
  const { name, slug, version, scheme } = createAppConfig({ APP_VARIANT: "development" });
  return { name, slug, version, scheme, platforms };
}

module.exports = { createDevAppConfig };
