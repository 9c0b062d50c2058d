const { projects, testTimeout } = require("./jest.config");

/** Runs `*.integration.test.ts` against the PostgreSQL server at DATABASE_URL. */
module.exports = {
  ...projects.find((project) => project.displayName === "node"),
  displayName: "integration",
  testMatch: ["**/*.integration.test.ts"],
  testPathIgnorePatterns: ["/node_modules/"],
  testTimeout,
};
