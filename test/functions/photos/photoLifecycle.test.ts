import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";
import { getFirestore } from "firebase-admin/firestore";

import type { TestUser } from "@/dev/seed/users";
import { buildNewUser } from "@/functions/firestore/users";
import { setRecordPhotos } from "@/functions/photos/attachPhotos";
import { deleteUserPhotos, purgeDetachedPhotos } from "@/functions/photos/deletePhotos";
import { listMediaKeys, uploadTestPhoto } from "@/test/support/testPhotos";
import { startTestServer, type TestServer } from "@/test/support/testServer";

let server: TestServer;
let mediaStore: TestServer["services"]["mediaStore"];
let user: TestUser;
let photoId: string;

async function saveRecord(path: string, photoIds: string[]) {
  const { services } = server;
  const now = services.clock.getTime();
  const context = {
    services,
    now,
    ipAddress: "127.0.0.1",
    user: buildNewUser({ id: user.id, email: user.email, pseudonym: "Ombre" }, now),
  };
  const photos = await getFirestore().runTransaction((transaction) =>
    setRecordPhotos(context, transaction, { path }, photoIds),
  );
  await purgeDetachedPhotos(context);
  return photos;
}

beforeEach(async () => {
  server = await startTestServer();
  mediaStore = server.services.mediaStore;
  user = await server.createUser("premium");
  photoId = await uploadTestPhoto(user);
});

describe("setRecordPhotos", () => {
  it("returns the URL of each photo", async () => {
    const [key] = listMediaKeys(mediaStore);

    const photos = await saveRecord("first", [photoId]);

    expect(photos).toEqual([{ id: photoId, url: expect.stringContaining(`/${key}`) }]);
  });

  it("refuses a photo that was never uploaded", async () => {
    const result = saveRecord("first", [randomUUID()]);

    await expect(result).rejects.toMatchObject({ reason: "invalid-photo" });
  });

  it("refuses another user's photo", async () => {
    const otherPhotoId = await uploadTestPhoto(await server.createUser("premium"));

    await expect(saveRecord("first", [otherPhotoId])).rejects.toMatchObject({
      reason: "invalid-photo",
    });
  });

  it("refuses another record's photo", async () => {
    await saveRecord("first", [photoId]);

    await expect(saveRecord("second", [photoId])).rejects.toMatchObject({
      reason: "invalid-photo",
    });
  });

  it("deletes only the file of the photo that is removed from a record", async () => {
    const expectedKeys = listMediaKeys(mediaStore);
    await saveRecord("first", [photoId, await uploadTestPhoto(user)]);

    await saveRecord("first", [photoId]);

    expect(listMediaKeys(mediaStore)).toEqual(expectedKeys);
  });
});

describe("purgePhotos", () => {
  it.each([
    { ageDays: 6, expectedFileCount: 1 },
    { ageDays: 7, expectedFileCount: 0 },
  ])(
    "leaves $expectedFileCount unattached upload after $ageDays days",
    async ({ ageDays, expectedFileCount }) => {
      server.advanceClock(ageDays * millisecondsInDay);

      await server.runSchedule("purgePhotos");

      expect(listMediaKeys(mediaStore)).toHaveLength(expectedFileCount);
    },
  );

  it("keeps an attached photo", async () => {
    await saveRecord("first", [photoId]);
    server.advanceClock(365 * millisecondsInDay);

    await server.runSchedule("purgePhotos");

    expect(listMediaKeys(mediaStore)).toHaveLength(1);
  });

  it("deletes a photo that was removed while MediaStore was down", async () => {
    await saveRecord("first", [photoId]);
    jest.spyOn(mediaStore, "delete").mockRejectedValueOnce(new Error("ECONNREFUSED"));
    await saveRecord("first", []);

    await server.runSchedule("purgePhotos");

    expect(listMediaKeys(mediaStore)).toEqual([]);
  });
});

describe("deleteUserPhotos", () => {
  it("deletes the files of that user only", async () => {
    const expectedKeys = listMediaKeys(mediaStore);
    const deletedUser = await server.createUser("premium");
    await uploadTestPhoto(deletedUser);

    await deleteUserPhotos(server.services, deletedUser.id);

    expect(listMediaKeys(mediaStore)).toEqual(expectedKeys);
  });

  it("rejects while MediaStore is down", async () => {
    jest.spyOn(mediaStore, "delete").mockRejectedValue(new Error("ECONNREFUSED"));

    await expect(deleteUserPhotos(server.services, user.id)).rejects.toThrow("ECONNREFUSED");
  });
});
