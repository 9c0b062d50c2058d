const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro configuration for the root project or for an Expo project in `dev/`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.dirname(require.resolve("../package.json"))];
  // inlineRequires defers a module until its first use, so launch does not evaluate the PDF engine.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
