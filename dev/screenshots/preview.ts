import { once } from "node:events";
import path from "node:path";

import express from "express";
import getPort from "get-port";
import { type Browser, chromium } from "playwright-core";

import { spawnExpo } from "@/dev/app/expoCli";
import { LOOPBACK_HOST } from "@/dev/backend/config";
import { startHttpServer } from "@/dev/backend/httpServer";
import { findChromium } from "@/dev/backend/prerequisites";
import { SetupError } from "@/dev/backend/script";

const PROJECT_DIRECTORY = path.resolve("dev/browser");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");

/** Builds the browser preview, serves it, and returns its URL. */
export async function startPreviewServer(): Promise<string> {
  const exporter = spawnExpo(["export", "--platform", "web", "--no-minify", "--max-workers", "2"], {
    cwd: PROJECT_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const [exitCode] = await once(exporter, "exit");
  if (exitCode !== 0) throw new SetupError(`expo export exited with code ${exitCode}`);

  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }));
  const port = await getPort({ host: LOOPBACK_HOST });
  await startHttpServer(app, port, LOOPBACK_HOST);
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // The map needs software WebGL, and no name but the loopback address may resolve.
    args: [
      "--enable-unsafe-swiftshader",
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  });
}
