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

  // In a run this short, fully optimising the Firestore emulator costs more time than it saves.
  process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";
  // Rendering creates many short-lived objects, so a larger young generation saves collections.
  process.env.NODE_OPTIONS ??= "--max-semi-space-size=64";
  const backend = await startBackend({ ports: await findFreePorts() });
  try {
    await seedReferenceData(backend);
    const [exitCode] = await once(spawn(command, args, { stdio: "inherit" }), "exit");
    return exitCode ?? 1;
  } finally {
    await backend.stop();
  }
});
