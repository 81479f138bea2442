import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { MediaStore } from "@/functions/services/ServerServices";

export type FakeMediaStore = MediaStore & { directory: string };

/** Stores files in `directory`, which the control server serves at `baseUrl`. */
export function createFakeMediaStore(directory: string, baseUrl: string): FakeMediaStore {
  return {
    directory,
    async put(bytes, key) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, key), bytes);
      return `${baseUrl}/${key}`;
    },
    get: (key) => readFile(path.join(directory, key)),
    delete: (key) => rm(path.join(directory, key), { force: true }),
  };
}
