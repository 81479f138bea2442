const { compilerOptions } = require("./tsconfig.json");

/** Packages that publish only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  "d3-",
  "geolib",
  "get-port",
  "internmap",
  "ky",
  "p-",
  "robust-predicates",
];

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    `<rootDir>/${target.replace("*", "$1")}`,
  ]),
);

const sharedConfig = { clearMocks: true, moduleNameMapper, roots: ["<rootDir>/test"] };

function createNodeProject(displayName, directories) {
  return {
    ...sharedConfig,
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: { "\\.m?[jt]s$": "@swc/jest" },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/test/support/seedPropertyTests.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject("unit", ["domain", "dev", "scripts", "outbox", "catches"]),
    createNodeProject("server", ["functions", "rules"]),
    createNodeProject("recorded", ["recorded"]),
  ],
};
