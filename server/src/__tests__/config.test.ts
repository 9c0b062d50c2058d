import { readServerConfig } from "../config";
import { MODEL_ENVIRONMENT } from "./support/model";

const REQUIRED_VARIABLES = {
  ...MODEL_ENVIRONMENT,
  DATABASE_URL: "postgres://database.example/sparkfold",
  MODEL_BASE_URL: "https://model.example/v1",
};

test("listens on loopback and trusts no proxy by default", () => {
  const { HOST, TRUSTED_PROXIES } = readServerConfig(REQUIRED_VARIABLES);

  expect([HOST, TRUSTED_PROXIES]).toEqual(["127.0.0.1", undefined]);
});

test.each(Object.keys(REQUIRED_VARIABLES))("requires %s", (name) => {
  expect(() => readServerConfig({ ...REQUIRED_VARIABLES, [name]: "" })).toThrow(
    `Invalid configuration: ${name}: is required`,
  );
});

test.each([
  ["DATABASE_URL", "mysql://database.example"],
  ["MODEL_BASE_URL", "model.example/v1"],
  ["MODEL_API_KEY", "Bearer key"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["PUBLIC_BASE_URL", "https://api.example?a=1"],
  ["TRUSTED_PROXIES", "true"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
  ["DAILY_LIMIT", "1,000"],
  ["DAILY_LIMIT", "1.000"],
  ["MODEL_TIMEOUT_MS", "60000"],
  ["IMAGE_SIZES", '{"2:1":"1024x512"}'],
  ["IMAGE_REQUEST_EXTRAS", "quality=low"],
  ["IMAGE_REQUEST_EXTRAS", '{"seed":1}'],
])("names %s when it is %s", (name, value) => {
  expect(() => readServerConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `Invalid configuration: ${name}`,
  );
});

test.each([
  ["MODEL_BASE_URL", "https://model.example/v1/", "https://model.example/v1"],
  ["MODEL_API_KEY", "key\r\n", "key"],
  ["TRUSTED_PROXIES", "10.0.0.0/8, ::1", ["10.0.0.0/8", "::1"]],
])("normalizes %s %j", (name, value, expectedValue) => {
  expect(readServerConfig({ ...REQUIRED_VARIABLES, [name]: value })[name]).toEqual(expectedValue);
});
