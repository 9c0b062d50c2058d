/** Builds one variant locally and installs it. Usage: buildApp.js android|ios [variant] */
const { execFileSync } = require("node:child_process");

const { getVariant } = require("./variants");

const RELEASE_ARGUMENTS = {
  android: ["--variant", "release"],
  ios: ["--configuration", "Release"],
};

const [platform, variantName = "development"] = process.argv.slice(2);
const { isRelease } = getVariant(variantName);

function runExpo(...expoArguments) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...process.env, APP_VARIANT: variantName, EXPO_NO_TELEMETRY: "1" },
  });
}

// The native project holds the variant's identifier, so it is generated again for each build.
runExpo("prebuild", "--clean", "--platform", platform);
runExpo(
  `run:${platform}`,
  "--device",
  "--no-bundler",
  ...(isRelease ? RELEASE_ARGUMENTS[platform] : []),
);
