import { randomUUID } from "node:crypto";

import type { PhotoService } from "@/services/photos/PhotoService";
import { TEST_JPEG_BASE64 } from "@/test/support/testPhotos";

/** Returns an in-memory service whose camera and picker each produce one photo at once. */
export function createFakePhotoService() {
  const photoIds = new Set<string>();

  function addPhoto(): string {
    const photoId = randomUUID();
    photoIds.add(photoId);
    return photoId;
  }

  const service = {
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async (): Promise<string | null> => addPhoto()),
    pickPhotos: jest.fn(async (_maxCount: number) => [addPhoto()]),
    recoverPendingPhotos: jest.fn(async (): Promise<string[]> => []),
    getPhotoUri: (photoId) => (photoIds.has(photoId) ? `file:///photos/${photoId}.jpg` : null),
    readPhoto: async (photoId) => (photoIds.has(photoId) ? TEST_JPEG_BASE64 : null),
    deletePhoto(photoId) {
      photoIds.delete(photoId);
    },
    listPhotoIds: () => [...photoIds],
  } satisfies PhotoService;
  return { ...service, addPhoto };
}
