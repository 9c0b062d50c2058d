const fs = require("node:fs");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/__tests__/**", "tests/**", "e2e/**"];

const DEVICE_LIBRARIES = [
  "@react-native-documents/*",
  "expo-background-task",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-media-library",
  "expo-network",
  "expo-sharing",
  "expo-sqlite",
  "expo-task-manager",
  "react-native-background-actions",
  "react-native-mmkv",
  "react-native-notify-kit",
  "react-native-share",
];

const featureNames = fs.readdirSync(`${__dirname}/src/screens`);

/** In each zone, `target` must not import `from`. */
const DEPENDENCY_ZONES = [
  { target: ["index.ts", "app", "src", "contract", "server", "config"], from: ["dev", "tests"] },
  { target: "app", from: "src", except: ["./screens"] },
  { target: ["contract", "server"], from: "src" },
  { target: ["app", "src", "contract"], from: "server" },
  { target: ["src/components", "src/hooks", "src/store"], from: "src/screens" },
  {
    target: ["src/lib", "src/services", "src/native"],
    from: ["src/screens", "src/components", "src/hooks", "src/store"],
  },
  { target: "src/services", from: "src/lib" },
  { target: ["src/*.tsx", "src/!(native)/**"], from: "src/native" },
  ...featureNames.map((name) => ({
    target: `src/screens/${name}`,
    from: "src/screens",
    except: [`./${name}`],
  })),
];

function restrictImports(...patterns) {
  const paths = [
    { name: "pdf-lib", message: "Import pdf-lib/cjs: the ES build fails in Metro's web bundle." },
    { name: "@expo/vector-icons", message: "Import @expo/vector-icons/Ionicons: one font ships." },
  ];
  const nodePattern = { group: ["node:*"], message: "Node modules do not exist on a phone." };
  return { "no-restricted-imports": ["error", { paths, patterns: [nodePattern, ...patterns] }] };
}

const HERMES_MESSAGE = "Hermes does not implement it.";
const HERMES_RULES = {
  "no-restricted-globals": [
    "error",
    ...[
      "crypto",
      "WebAssembly",
      "Buffer",
      "SharedArrayBuffer",
      "Iterator",
      "window",
      "document",
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  "no-restricted-properties": [
    "error",
    ...[
      { property: "toSorted" },
      { property: "throwIfAborted" },
      { property: "formatToParts" },
      { property: "groupBy" },
      { property: "fromBase64" },
      { property: "toBase64" },
      { object: "Array", property: "fromAsync" },
      { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0]",
      message: "The phone's TextDecoder supports only UTF-8.",
    },
    { selector: "Literal[value='web']", message: "The app never tests for the web." },
    { selector: "TSEnumDeclaration", message: "Use a union type." },
  ],
};

module.exports = defineConfig([
  { ignores: ["**/.expo", "android", "ios", "dist", "coverage", "test-results"] },
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(jpg|png|otf)$"] }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
      "import/no-restricted-paths": ["error", { zones: DEPENDENCY_ZONES }],
    },
  },
  {
    files: ["index.ts", "app/**", "src/**/*.{ts,tsx}", "contract/**"],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      ...restrictImports({ group: DEVICE_LIBRARIES, message: "Only src/native imports it." }),
    },
  },
  { files: ["src/native/**"], ignores: TEST_FILES, rules: restrictImports() },
  {
    files: ["src/lib/**", "contract/**"],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: "^(@?react|@?expo|@gorhom|@shopify|@tanstack|zustand$)",
      message: "src/lib and contract are plain TypeScript.",
    }),
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
