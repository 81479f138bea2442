import { Directory, File, Paths } from "expo-file-system";

import { createPhotoService } from "@/services/photos/createPhotoService";

// Only photo IDs are persisted, because iOS moves the document directory when the app updates.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, "photos");
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

export const phonePhotoService = createPhotoService({
  async savePhoto(photoId, temporaryUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getPhotoFile(photoId));
  },
  deletePickerCopy(uri) {
    // A URI outside the cache would be the user's own file.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },
  async readPhoto(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.base64() : null;
  },
  deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
  listPhotoIds() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(({ name }) => name.replace(".jpg", "")) : [];
  },
});
