import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream } from "node:fs";
import { copyFile, mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";

import { type BuildOptions, context } from "esbuild";

import { type BackendConfig, LOOPBACK_HOST, PROJECT_ID } from "@/dev/backend/config";
import { SetupError } from "@/dev/backend/script";

export function getEmulatorLogPath({ stateDirectory }: BackendConfig): string {
  return path.join(stateDirectory, "emulators.log");
}

function getBuildOptions({ stateDirectory }: BackendConfig): BuildOptions {
  return {
    entryPoints: ["dev/functions/index.ts"],
    outfile: path.join(stateDirectory, "functions/lib/index.js"),
    bundle: true,
    platform: "node",
    packages: "external",
  };
}

/** Makes `stateDirectory` a Firebase project whose functions are the dev entry point. */
async function writeProjectFiles(config: BackendConfig): Promise<void> {
  const { host, ports, stateDirectory } = config;
  const firebaseConfig = {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions", runtime: "nodejs24" },
    emulators: {
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(stateDirectory, "firebase.json"), JSON.stringify(firebaseConfig));
  await writeFile(path.join(stateDirectory, "functions/backend.json"), JSON.stringify(config));
  // Without a local value, the emulator requests each secret from Google's Secret Manager.
  await writeFile(path.join(stateDirectory, "functions/.secret.local"), "SMTP_URL=unused\n");
  for (const file of ["firestore.rules", "functions/package.json"]) {
    await copyFile(file, path.join(stateDirectory, file));
  }
}

/** Returns an environment in which the Firebase CLI makes no request to the internet. */
async function prepareCliEnvironment({
  stateDirectory,
}: BackendConfig): Promise<NodeJS.ProcessEnv> {
  // The CLI downloads its message of the day unless its settings hold a recent one.
  await mkdir(path.join(stateDirectory, "configstore"));
  await writeFile(
    path.join(stateDirectory, "configstore/firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: stateDirectory,
    NO_UPDATE_NOTIFIER: "1",
    npm_config_offline: "true",
  };
}

/** Starts the Auth, Firestore and Functions emulators, and returns a function that stops them. */
export async function startEmulators(config: BackendConfig): Promise<() => Promise<void>> {
  const bundler = await context(getBuildOptions(config));
  await bundler.rebuild();
  await bundler.watch();
  await writeProjectFiles(config);

  const cli = spawn(
    "firebase",
    ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID],
    {
      cwd: config.stateDirectory,
      env: await prepareCliEnvironment(config),
      stdio: ["ignore", "pipe", "pipe"],
      // In its own process group, the CLI gets one SIGINT. A second one would leave Java running.
      detached: true,
    },
  );
  const logStream = createWriteStream(getEmulatorLogPath(config));
  cli.stdout.pipe(logStream, { end: false });
  cli.stderr.pipe(logStream, { end: false });
  const interruptCli = (): boolean => cli.killed || cli.kill("SIGINT");
  process.once("exit", interruptCli);

  const exit = once(cli, "close");
  const isReady = await new Promise<boolean>((resolve) => {
    void exit.then(() => resolve(false));
    createInterface(cli.stdout).on("line", (line) => {
      if (line.includes("All emulators ready")) resolve(true);
      if (line.includes("Failed to load function definition")) resolve(false);
    });
  });
  if (!isReady) {
    const log = await readFile(getEmulatorLogPath(config), "utf8");
    throw new SetupError(`The Firebase emulators did not start:\n${log}`);
  }

  return async () => {
    interruptCli();
    await Promise.all([exit, bundler.dispose()]);
  };
}
