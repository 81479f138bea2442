import type { PhotoUpload } from "@/domain/photos/photo";

export type PhotosApi = {
  /** Stores a photo until a catch or report refers to its ID. Repeating the call changes nothing. */
  uploadPhoto(input: PhotoUpload): null;
};
