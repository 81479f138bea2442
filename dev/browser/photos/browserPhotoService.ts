import { createPhotoService } from "@/services/photos/createPhotoService";

const KEY_PREFIX = "photo:";

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in localStorage as data URLs. In a browser, the camera is a file chooser. */
export const browserPhotoService = createPhotoService({
  async savePhoto(photoId, temporaryUri) {
    const response = await fetch(temporaryUri);
    localStorage.setItem(KEY_PREFIX + photoId, await readDataUrl(await response.blob()));
  },
  deletePickerCopy: (uri) => URL.revokeObjectURL(uri),
  getPhotoUri: (photoId) => localStorage.getItem(KEY_PREFIX + photoId),
  readPhoto: async (photoId) => localStorage.getItem(KEY_PREFIX + photoId)?.split(",")[1] ?? null,
  deletePhoto: (photoId) => localStorage.removeItem(KEY_PREFIX + photoId),
  listPhotoIds: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
});
