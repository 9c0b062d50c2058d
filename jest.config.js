/** `*.test.ts` runs in plain Node. `*.test.tsx` runs under both phone presets. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "sonner-native",
  "@shopify/flash-list",
  "@gorhom",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupPhone.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  globalSetup: "<rootDir>/tests/support/globalSetup.ts",
  globalTeardown: "<rootDir>/tests/support/globalTeardown.ts",
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "\\.integration\\.test\\.ts$"],
      transform: {
        "\\.ts$": [
          "babel-jest",
          {
            configFile: false,
            presets: [require.resolve("@babel/preset-typescript")],
            plugins: [require.resolve("@babel/plugin-transform-modules-commonjs")],
          },
        ],
      },
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
