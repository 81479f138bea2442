/** The photos that wait on this device for their upload, each identified by a UUID. */
export type PhotoFiles = {
  /** Returns a URI for display, valid until the app restarts, or null if the photo is absent. */
  getPhotoUri(photoId: string): string | null;
  /** Returns the JPEG file as base64, or null if the photo is absent. */
  readPhoto(photoId: string): Promise<string | null>;
  /** Succeeds also if the photo is absent. */
  deletePhoto(photoId: string): void;
  listPhotoIds(): string[];
};

/** Each method that acquires photos saves them on this device and returns their IDs. */
export type PhotoService = PhotoFiles & {
  /** Asks the user if the system still allows asking. Returns true if access is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Opens the camera. Returns null if the user cancels. */
  takePhoto(): Promise<string | null>;
  /** Opens the system's photo picker, which needs no permission. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns the result of a camera or picker during which Android destroyed the app. */
  recoverPendingPhotos(): Promise<string[]>;
};
