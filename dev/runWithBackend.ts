import { spawn } from "node:child_process";
import { once } from "node:events";

import { findFreePorts } from "@/dev/backend/ports";
import { runScript, SetupError } from "@/dev/backend/script";
import { startBackend } from "@/dev/backend/startBackend";
import { seedReferenceData } from "@/dev/seed/seedReferenceData";

// Runs the command in the arguments against a backend of its own, then stops the backend.
runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new SetupError("Usage: runWithBackend.ts <command> [arguments]");

  const backend = await startBackend({ ports: await findFreePorts() });
  try {
    await seedReferenceData(backend);
    const [exitCode] = await once(spawn(command, args, { stdio: "inherit" }), "exit");
    return exitCode ?? 1;
  } finally {
    await backend.stop();
  }
});
