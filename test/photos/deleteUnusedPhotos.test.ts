import { deleteUnusedPhotos } from "@/photos/deleteUnusedPhotos";
import { createFakePhotoService } from "@/test/support/fakePhotoService";
import { createMemoryStorage } from "@/test/support/memoryStorage";
import { buildSave, startOutbox } from "@/test/support/outbox";

it("deletes a photo that nothing refers to", async () => {
  const photos = createFakePhotoService();
  photos.addPhoto();

  await deleteUnusedPhotos(photos, createMemoryStorage(), {});

  expect(photos.listPhotoIds()).toEqual([]);
});

it("keeps the queued photos of every account", async () => {
  const photos = createFakePhotoService();
  const photoIds = [photos.addPhoto(), photos.addPhoto()];
  const { outbox, storage } = await startOutbox();
  const other = await startOutbox({ storage, userId: "user-2" });
  await outbox.enqueueWrite(buildSave("a", photoIds[0]));
  await other.outbox.enqueueWrite(buildSave("b", photoIds[1]));

  await deleteUnusedPhotos(photos, storage, {});

  expect(photos.listPhotoIds()).toEqual(photoIds);
});

it("keeps a photo that is taken while the storage is read", async () => {
  const photos = createFakePhotoService();

  const deletion = deleteUnusedPhotos(photos, createMemoryStorage(), {});
  const photoId = photos.addPhoto();
  await deletion;

  expect(photos.listPhotoIds()).toEqual([photoId]);
});

it("deletes nothing if the storage cannot be read", async () => {
  const photos = createFakePhotoService();
  const photoId = photos.addPhoto();
  const storage = { ...createMemoryStorage(), getAllKeys: () => Promise.reject(new Error("EIO")) };

  await Promise.allSettled([deleteUnusedPhotos(photos, storage, {})]);

  expect(photos.listPhotoIds()).toEqual([photoId]);
});
