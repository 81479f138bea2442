const { compilerOptions } = require("./tsconfig.json");

process.env.TZ = "Europe/Paris";

/** Prefixes of the packages that publish only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  "d3-",
  "geolib",
  "get-port",
  "internmap",
  "ky",
  "p-",
  "robust-predicates",
];
const NATIVE_PACKAGES = [
  "@?expo",
  "@?firebase",
  "@?react-native",
  "@rnmapbox",
  "@shopify",
  "standard-navigation",
];

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    `<rootDir>/${target.replace("*", "$1")}`,
  ]),
);

const sharedConfig = { clearMocks: true, moduleNameMapper, roots: ["<rootDir>/test"] };

function createNodeProject(displayName, testRegex) {
  return {
    ...sharedConfig,
    displayName,
    testRegex,
    transform: { "\\.m?[jt]s$": "@swc/jest" },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/test/support/seedPropertyTests.ts"],
  };
}

function createAppProject(displayName, platform, testRegex) {
  return {
    ...sharedConfig,
    displayName,
    testRegex,
    // Names the directory of the transform cache.
    id: platform,
    preset: `jest-expo/${platform}`,
    testMatch: null,
    resolver: "react-native-worklets/jest/resolver",
    testEnvironment: "<rootDir>/test/support/app/environment.js",
    transform: {
      "\\.[jt]sx?$": ["<rootDir>/test/support/app/babelTransformer.js", { platform }],
      "\\.mjs$": "@swc/jest",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES].join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["<rootDir>/test/support/app/mockNativeModules.ts"],
  };
}

module.exports = {
  // With an empty cache, the first screen test also compiles the app.
  testTimeout: 240_000,
  workerIdleMemoryLimit: "1200MB",
  projects: [
    createNodeProject("unit", "/test/(?!browser/|functions/|recorded/|rules/).*\\.test\\.ts$"),
    createNodeProject("server", "/test/(functions|rules)/.*\\.test\\.ts$"),
    createNodeProject("recorded", "/test/recorded/.*\\.test\\.ts$"),
    createNodeProject("browser", "/test/browser/.*\\.test\\.ts$"),
    createAppProject("ios", "ios", "/test/(?!acceptance/).*\\.test\\.tsx$"),
    createAppProject("android", "android", "/test/(?!acceptance/).*\\.test\\.tsx$"),
    createAppProject("acceptance", "ios", "/test/acceptance/.*\\.test\\.tsx$"),
  ],
};
