const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const importSortPlugin = require("eslint-plugin-simple-import-sort");

const PRODUCTION_CODE = ["index.tsx", "src", "domain", "functions/src"];

/** Directories of `src/`, most basic first. Each may import only those before it. */
const APP_LAYERS = [
  "storage",
  "i18n",
  "services",
  "ui",
  "charts",
  "api",
  "outbox",
  "location",
  "account",
  "notifications",
  "premium",
  "stations",
  "weather",
  "favourites",
  "alerts",
  "map",
  "exitPoints",
  "presence",
  "sos",
  "photos",
  "catches",
  "reports",
  "mapTab",
  "settings",
  "app",
];

/** Metro bundles the whole of an imported module, so the app imports these by subpath. */
const BARREL_MODULES = ["@expo/vector-icons", "date-fns", "date-fns/locale"];

const layerZones = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: `src/${layer}`,
  from: APP_LAYERS.slice(index + 1).map((laterLayer) => `src/${laterLayer}`),
}));

module.exports = defineConfig([
  {
    ignores: [".dev", "**/.expo", "**/expo-env.d.ts", "android", "**/dist", "functions/lib", "ios"],
  },
  expoConfig,
  prettierConfig,
  {
    plugins: { "simple-import-sort": importSortPlugin },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "simple-import-sort/imports": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: PRODUCTION_CODE, from: ["bench", "dev", "scripts", "test"] },
            { target: ["domain", "functions/src"], from: "src" },
            { target: ["domain", "src"], from: "functions" },
            ...layerZones,
          ],
        },
      ],
      "no-restricted-imports": ["error", { patterns: ["../*"] }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**"],
    rules: { "no-restricted-imports": ["error", { paths: BARREL_MODULES, patterns: ["../*"] }] },
  },
  {
    files: ["domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: BARREL_MODULES, patterns: [{ regex: "^(\\.\\./|react|expo|firebase)" }] },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
