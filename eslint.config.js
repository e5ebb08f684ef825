const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];
const TOOLING_FILES = ["dev/**", "scripts/**", "benchmarks/**", "plugins/**", "*.config.{js,ts}"];

const NATIVE_CAPABILITIES = {
  regex:
    "^(axios|@react-native-ml-kit/|react-native-view-shot|expo-(camera|clipboard|crypto|file-system|haptics|image-manipulator|image-picker|linking|localization|network|splash-screen|sqlite))",
  message: "Only services/device/ imports a native capability. Use the Services interface.",
};
const USER_INTERFACE_LIBRARIES = {
  regex: "^(@?react|@?expo|@tanstack/|i18next|zustand)",
  message: "This layer does not depend on React or Expo.",
};
const NODE_MODULES = { regex: "^node:", message: "Node modules do not exist on a phone." };
const PARENT_DIRECTORIES = { regex: "^\\.\\./", message: "Import other directories through @/." };

/** Limits the `@/` imports of `files` to `allowedPaths`, and bans `bannedPackages`. */
function restrictImports(files, allowedPaths, bannedPackages = [NATIVE_CAPABILITIES]) {
  const otherLayers = {
    regex: `^@/(?!(${allowedPaths.join("|")})(/|$))`,
    message: `This layer imports only from: ${allowedPaths.join(", ")}.`,
  };
  const patterns = [otherLayers, PARENT_DIRECTORIES, NODE_MODULES, ...bannedPackages];
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const SERVICE_CONTRACTS = ["services/types", "services/errors", "domain"];
const COMPONENT_IMPORTS = ["components", "theme", "i18n", "assets", "domain"];
const FEATURE_IMPORTS = [
  ...COMPONENT_IMPORTS,
  ...SERVICE_CONTRACTS,
  "features",
  "database",
  "provider",
  "stores",
  "navigation/types",
];
const NON_UI_BANS = [NATIVE_CAPABILITIES, USER_INTERFACE_LIBRARIES];

const importDirectionRules = [
  restrictImports(["domain/**"], ["domain"], NON_UI_BANS),
  restrictImports(["database/**/*.ts"], ["database", ...SERVICE_CONTRACTS], NON_UI_BANS),
  restrictImports(["services/*.ts"], SERVICE_CONTRACTS),
  restrictImports(["services/device/**"], ["services", "domain"], []),
  restrictImports(["{components,theme,i18n,stores}/**/*.{ts,tsx}"], COMPONENT_IMPORTS),
  restrictImports(["provider/**"], [...COMPONENT_IMPORTS, ...SERVICE_CONTRACTS, "stores"]),
  restrictImports(["features/**"], FEATURE_IMPORTS),
  restrictImports(["screens/**"], [...COMPONENT_IMPORTS, "features", "stores", "navigation/types"]),
  restrictImports(["navigation/**", "App.tsx"], [...FEATURE_IMPORTS, "navigation", "screens"]),
  restrictImports(["index.ts"], ["App", "services"]),
];

const HERMES_MESSAGE = "Hermes does not implement this, although Node does.";
const hermesRules = {
  files: ["**/*.{ts,tsx}"],
  ignores: [...TEST_FILES, ...TOOLING_FILES],
  rules: {
    "no-restricted-properties": [
      "error",
      { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
      { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
      { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
      { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
      { property: "toSorted", message: HERMES_MESSAGE },
      { property: "throwIfAborted", message: "React Native's AbortSignal lacks this method." },
      { property: "localeCompare", message: "Reuse one Intl.Collator; this builds one per call." },
    ],
    "no-restricted-syntax": [
      "error",
      { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
      {
        selector: "NewExpression[callee.name='RegExp'][arguments.1.value=/v/]",
        message: HERMES_MESSAGE,
      },
      {
        selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
        message: "Hermes decodes only UTF-8.",
      },
    ],
  },
};

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "dev/public/", "ios/", "android/", "test-results/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      // TypeScript checks these, and the rules parse every imported package to do it.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  importDirectionRules,
  hermesRules,
]);
