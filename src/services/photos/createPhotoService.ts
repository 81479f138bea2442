import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PhotoFiles, PhotoService } from "@/services/photos/PhotoService";

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

type PhotoStorage = PhotoFiles & {
  savePhoto(photoId: string, temporaryUri: string): Promise<void>;
  /** Deletes the picker's copy of an original, which can hold GPS tags. */
  deletePickerCopy(uri: string): void;
};

/** Re-encodes from the pixels, which converts HEIC and drops every tag, GPS tags included. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, so the decoded image is measured.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? "width" : "height";
  context.resize({ [longEdge]: Math.min(original[longEdge], MAX_EDGE_PIXELS) });
  const resized = await context.renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const nativeObject of [context, original, resized]) nativeObject.release();
  }
}

/** Returns a service that saves the photos of the system's camera and picker in `storage`. */
export function createPhotoService({
  savePhoto,
  deletePickerCopy,
  ...files
}: PhotoStorage): PhotoService {
  async function saveAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
    const photoIds: string[] = [];
    // One at a time, because a decoded photo can take 200 MB.
    for (const asset of assets) {
      const photoId = randomUUID();
      await savePhoto(photoId, await convertToJpeg(asset.uri));
      deletePickerCopy(asset.uri);
      photoIds.push(photoId);
    }
    return photoIds;
  }

  return {
    ...files,
    async requestCameraPermission() {
      return (await ImagePicker.requestCameraPermissionsAsync()).granted;
    },
    async takePhoto() {
      const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: "images" });
      const [photoId] = await saveAssets(assets ?? []);
      return photoId ?? null;
    },
    async pickPhotos(maxCount) {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      // The picker of older Android versions ignores `selectionLimit`.
      return saveAssets(assets?.slice(0, maxCount) ?? []);
    },
    async recoverPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      if (result && "code" in result) throw new Error(`${result.code}: ${result.message}`);
      return saveAssets(result?.assets ?? []);
    },
  };
}
