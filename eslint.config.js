const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const globals = require("globals");

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ["screens", "components", "store", "services", "theme", "domain"],
  screens: ["components", "store", "services", "theme", "domain"],
  components: ["theme", "domain"],
  store: ["storage", "domain"],
  storage: ["domain"],
  services: [],
  theme: [],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

const HERMES_MESSAGE = "Hermes does not implement this, so it would crash on a phone.";

const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator" },
  { object: "Intl", allowProperties: ["Collator", "NumberFormat", "DateTimeFormat"] },
];

const HERMES_MISSING_SYNTAX = [
  "Literal[regex.flags=/v/]",
  "Property[key.name=/^(signDisplay|notation)$/]",
  // An iterator helper, such as map.values().filter(...).
  "MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!='next']",
];

module.exports = defineConfig([
  globalIgnores(["dist", "**/.expo", "android", "ios", "coverage", "test-results"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "no-unused-vars": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
    },
  },
  {
    files: ["index.js", "src/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [...layerZones, { target: ["./src", "./index.js"], from: ["./dev", "./test"] }],
        },
      ],
      "no-restricted-globals": ["error", "__DEV__", "process"],
    },
  },
  {
    files: ["index.js", "src/**", "dev/**/*.{js,jsx}"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    // These layers also run in plain Node, which needs file extensions and has no native modules.
    files: ["src/{domain,storage,store}/**"],
    rules: {
      "import/extensions": ["error", "ignorePackages"],
      "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)" }] }],
    },
  },
  {
    files: ["**/*.config.js", "{plugins,scripts,benchmarks,e2e,test}/**/*.{js,jsx}"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**/*.{js,jsx}"], languageOptions: { globals: globals.jest } },
]);
