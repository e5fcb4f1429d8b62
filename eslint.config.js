const expoConfig = require("eslint-config-expo/flat")
const { defineConfig } = require("eslint/config")

// Each layer may import only the layers after it.
const LAYERS = ["app", "components", "providers", "store", "services", "lib"]
const NON_PRODUCTION_DIRECTORIES = ["dev", "test", "e2e", "bench"]
const TEST_FILES = ["**/*.test.{ts,tsx}"]

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(" → ")}.`,
  })),
  {
    target: [...LAYERS, "index.ts", "locales", "modules"],
    from: NON_PRODUCTION_DIRECTORIES,
    message: "Production code does not import development or test code.",
  },
]

/**
 * Returns a no-restricted-syntax entry for string literals that match `pattern`.
 * @param {RegExp} pattern
 * @param {string} message
 */
function restrictLiteral(pattern, message) {
  return { selector: `Literal[value=${pattern}]`, message }
}

// Code that works in a browser or under Jest and fails on a phone. See docs/development.md.
const restrictedSyntax = [
  restrictLiteral(/^#[0-9A-Fa-f]{6,8}$/, "Use a color token from lib/colors.json."),
  restrictLiteral(
    /(^| )-?([mp][lr]|left|right|rounded-[tb]?[lr]|border-[lr])-[0-9a-z[]/,
    "Physical sides do not mirror in Urdu. Use ms-, me-, ps-, pe-, start- or end-.",
  ),
  restrictLiteral(
    /(^| )(space-x-|text-start|text-end|rtl:)/,
    "NativeWind does not compile this class correctly for a phone.",
  ),
  restrictLiteral(
    /(^| )font-(medium|semibold|bold)/,
    "Android ignores the font family when a weight is set. Use the weight prop of AppText.",
  ),
  restrictLiteral(/(^| )border-dashed/, "Dashed borders are unreliable on a phone. Use SVG."),
  {
    selector: "Property[key.name='fontWeight']",
    message: "Android ignores the font family when fontWeight is set. Use one family per weight.",
  },
  {
    selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
    message: "Development and browser behavior is passed in by dev/index.tsx.",
  },
]

const restrictedProperties = [
  { property: "toSorted", message: "Hermes lacks toSorted. Sort a copy." },
  { property: "groupBy", message: "Hermes lacks groupBy. Use groupByKey." },
  { property: "localeCompare", message: "Use a cached Intl.Collator." },
  { object: "Intl", property: "PluralRules", message: "Hermes lacks Intl.PluralRules." },
  { object: "crypto", property: "randomUUID", message: "Use services.system.createId." },
  { object: "process", property: "env", message: "Configuration is passed in as a service." },
]

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "coverage/"] },
  expoConfig,
  { settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      // These parse every imported package and repeat checks that tsc makes.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["index.ts", `{${LAYERS.join(",")},locales,modules}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-syntax": ["error", ...restrictedSyntax],
      "no-restricted-properties": ["error", ...restrictedProperties],
    },
  },
  {
    files: ["**/*.ts"],
    ignores: [...TEST_FILES, "test/**", "e2e/**"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["lib/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)($|[-/])", message: "lib/ is pure TypeScript." }] },
      ],
    },
  },
])
