import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";

import type { CallFunction } from "@/domain/api/contract";

/** The start and end markers of a JPEG file, with no pixels. */
export const TEST_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

export const TEST_JPEG_BASE64 = TEST_JPEG.toString("base64");

/** Uploads `TEST_JPEG` as `user` and returns the photo's ID. */
export async function uploadTestPhoto(user: { call: CallFunction }): Promise<string> {
  const id = randomUUID();
  await user.call("uploadPhoto", { id, jpegBase64: TEST_JPEG_BASE64 });
  return id;
}

export function listMediaKeys({ directory }: { directory: string }): string[] {
  return existsSync(directory) ? readdirSync(directory) : [];
}
