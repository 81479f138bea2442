import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { TestUser } from "@/dev/seed/users";

/** Illustrations drawn for this project, not photographs. */
export type SamplePhotoName = "trout" | "grayling" | "pike" | "perch" | "foam" | "oil";

export function getSamplePhotoPath(name: SamplePhotoName): string {
  return path.resolve("dev/seed/photos", `${name}.jpg`);
}

/** Uploads the sample `name` as `user` and returns the photo's ID. */
export async function uploadSamplePhoto(user: TestUser, name: SamplePhotoName): Promise<string> {
  const id = randomUUID();
  const jpegBase64 = await readFile(getSamplePhotoPath(name), "base64");
  await user.call("uploadPhoto", { id, jpegBase64 });
  return id;
}
