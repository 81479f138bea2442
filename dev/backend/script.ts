/** A problem with the developer's machine or command line. Printed without a stack trace. */
export class SetupError extends Error {}

/** Runs the body of a command-line script and exits with its result. */
export function runScript(runMain: () => Promise<number | void>): void {
  // The default signal handlers would skip the `exit` listeners that stop child processes.
  process.on("SIGINT", () => process.exit(130)).on("SIGTERM", () => process.exit(143));
  runMain().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}
