import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Otherwise `expo start` downloads a debugger and announces itself on the local network.
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs the Expo CLI without network access. The child ends with this process. */
export function spawnExpo(
  args: string[],
  { env, ...options }: Omit<SpawnOptions, "env"> & { env?: Record<string, string> },
): ChildProcess {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
  });
  process.once("exit", () => child.kill());
  return child;
}
