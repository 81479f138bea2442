import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";

import type { TestUser } from "@/dev/seed/users";
import { MAX_PHOTO_BYTES } from "@/domain/photos/photo";
import { deleteUserPhotos } from "@/functions/photos/deletePhotos";
import { readPhoto } from "@/functions/photos/readPhoto";
import { listMediaKeys, TEST_JPEG, TEST_JPEG_BASE64 } from "@/test/support/testPhotos";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const UPLOAD = { id: randomUUID(), jpegBase64: TEST_JPEG_BASE64 };

let server: TestServer;
let mediaStore: TestServer["services"]["mediaStore"];
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  mediaStore = server.services.mediaStore;
  user = await server.createUser("premium");
});

it("stores the photo's bytes", async () => {
  await user.call("uploadPhoto", UPLOAD);

  await expect(readPhoto(server.services, user.id, UPLOAD.id)).resolves.toEqual(TEST_JPEG);
});

it("names the file with 192 random bits", async () => {
  await user.call("uploadPhoto", UPLOAD);

  expect(listMediaKeys(mediaStore)).toEqual([expect.stringMatching(/^[0-9a-f]{48}\.jpg$/)]);
});

it("stores one file when an upload is repeated", async () => {
  await user.call("uploadPhoto", UPLOAD);
  await user.call("uploadPhoto", UPLOAD);

  expect(listMediaKeys(mediaStore)).toHaveLength(1);
});

it.each([
  ["a PNG file", Buffer.from("89504e470d0a1a0a", "hex")],
  ["an HTML file", Buffer.from("<html></html>")],
  ["a JPEG file above the size limit", Buffer.concat([TEST_JPEG], MAX_PHOTO_BYTES + 1)],
])("refuses %s", async (_name, bytes) => {
  const result = user.call("uploadPhoto", { ...UPLOAD, jpegBase64: bytes.toString("base64") });

  await expect(result).rejects.toMatchObject({ reason: "invalid-photo" });
});

it("reports a transient error while MediaStore is down", async () => {
  jest.spyOn(mediaStore, "put").mockRejectedValue(new Error("ECONNREFUSED"));

  const result = user.call("uploadPhoto", UPLOAD);

  await expect(result).rejects.toMatchObject({ reason: "service-unavailable" });
});

it("stores one file when MediaStore's response is lost and the upload is retried", async () => {
  const { put } = mediaStore;
  jest.spyOn(mediaStore, "put").mockImplementationOnce(async (bytes, key) => {
    await put(bytes, key);
    throw new Error("ETIMEDOUT");
  });
  await Promise.allSettled([user.call("uploadPhoto", UPLOAD)]);

  await user.call("uploadPhoto", UPLOAD);

  expect(listMediaKeys(mediaStore)).toHaveLength(1);
});

it("leaves no file when the account is deleted during the upload", async () => {
  const { put } = mediaStore;
  jest.spyOn(mediaStore, "put").mockImplementationOnce(async (bytes, key) => {
    await deleteUserPhotos(server.services, user.id);
    return put(bytes, key);
  });

  await Promise.allSettled([user.call("uploadPhoto", UPLOAD)]);

  expect(listMediaKeys(mediaStore)).toEqual([]);
});

it("restarts the retention of an expired upload that is sent again", async () => {
  await user.call("uploadPhoto", UPLOAD);
  server.advanceClock(8 * millisecondsInDay);

  await user.call("uploadPhoto", UPLOAD);
  await server.runSchedule("purgePhotos");

  expect(listMediaKeys(mediaStore)).toHaveLength(1);
});
