import { createAppConfig } from "../createAppConfig";

test.each([undefined, "", "api.example.com", "http://api.example.com"])(
  "a production build refuses the API address %j",
  (apiUrl) => {
    expect(() => createAppConfig({ SPARKFOLD_API_URL: apiUrl })).toThrow(
      "SPARKFOLD_API_URL must be an https:// URL",
    );
  },
);

test("refuses an unknown variant", () => {
  expect(() => createAppConfig({ APP_VARIANT: "prod" })).toThrow(
    'APP_VARIANT must be one of development, preview, production; received "prod".',
  );
});

test.each([
  ["development", "app.sparkfold.dev"],
  ["preview", "app.sparkfold.preview"],
  ["production", "app.sparkfold"],
])("the %s variant installs as %s", (variantName, expectedId) => {
  const config = createAppConfig({
    APP_VARIANT: variantName,
    SPARKFOLD_API_URL: "https://api.example.com",
  });

  expect(config).toMatchObject({
    ios: { bundleIdentifier: expectedId },
    android: { package: expectedId },
  });
});
