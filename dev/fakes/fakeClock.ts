import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Clock } from "@/functions/services/ServerServices";

export type FakeClock = Clock & { setTime(time: number): void };

/** Returns a running clock whose offset is in a file, so that all function processes share it. */
export function createFakeClock(stateDirectory: string): FakeClock {
  const offsetPath = path.join(stateDirectory, "clock-offset");
  return {
    getTime: () =>
      Date.now() + (existsSync(offsetPath) ? Number(readFileSync(offsetPath, "utf8")) : 0),
    setTime(time) {
      writeFileSync(`${offsetPath}.tmp`, String(time - Date.now()));
      renameSync(`${offsetPath}.tmp`, offsetPath);
    },
  };
}
