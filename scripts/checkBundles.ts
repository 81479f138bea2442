import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { isBuiltin } from "node:module";
import path from "node:path";

import { uniq } from "es-toolkit";
import type { Metafile } from "esbuild";

import { runScript, SetupError } from "@/dev/backend/script";

const NON_PRODUCTION_PATH = /^\/?(bench|dev|scripts|test)\//;

function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkSources(bundlePath: string, sourcePaths: string[]): void {
  if (!sourcePaths.some((sourcePath) => /^\/?domain\//.test(sourcePath))) {
    throw new SetupError(`The source paths of ${bundlePath} are not relative to the project root`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATH.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new SetupError(
      `${bundlePath} contains non-production files: ${forbiddenPaths.join(", ")}`,
    );
  }
  console.log(`${bundlePath}: ${Math.round(statSync(bundlePath).size / 1000)} KB`);
}

function checkAppBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  for (const fileName of readdirSync(directory).filter((name) => !name.endsWith(".map"))) {
    const bundlePath = path.join(directory, fileName);
    checkSources(bundlePath, readJsonFile<{ sources: string[] }>(`${bundlePath}.map`).sources);
  }
}

function checkFunctionsBundle(): void {
  const { inputs, outputs } = readJsonFile<Metafile>("functions/lib/meta.json");
  checkSources("functions/lib/index.js", Object.keys(inputs));

  const { dependencies } = readJsonFile<{ dependencies: object }>("functions/package.json");
  const undeclaredImports = Object.values(outputs)
    .flatMap(({ imports }) => imports.map((entry) => entry.path))
    .filter((specifier) => !isBuiltin(specifier))
    .filter(
      (specifier) =>
        !Object.keys(dependencies).some((name) => `${specifier}/`.startsWith(`${name}/`)),
    );
  if (undeclaredImports.length > 0) {
    throw new SetupError(`functions/package.json lacks ${uniq(undeclaredImports).join(", ")}`);
  }

  execFileSync(process.execPath, ["functions/lib/index.js"], {
    env: {
      NODE_ENV: "production",
      GCLOUD_PROJECT: "demo-amont",
      METADATA_SERVER_DETECTION: "none",
    },
  });
}

// Checks the output of `npm run build:app` and `npm run build:functions`.
runScript(async () => {
  checkAppBundle("ios");
  checkAppBundle("android");
  checkFunctionsBundle();
});
