import { attemptAsync, compact } from "es-toolkit";
import type { Href } from "expo-router";
import { useState } from "react";

import { useUserId } from "@/account/session";
import {
  type RecoveredCapture,
  setOpenCapture,
  useRecoveredCapture,
} from "@/photos/captureRecovery";
import { useServices } from "@/services/AppServices";

export type PhotoPickerStatus = "idle" | "busy" | "cameraDenied" | "failed";

/** `formValues` are stored as JSON during a capture and come back in `recoveredCapture`. */
export type PhotoPicker = {
  status: PhotoPickerStatus;
  recoveredCapture: RecoveredCapture | null;
  /** Returns one photo ID, or none after a cancellation or a failure. */
  takePhoto(formValues: object): Promise<string[]>;
  pickPhotos(formValues: object, maxCount: number): Promise<string[]>;
};

/**
 * Gives the form at `formHref` the camera and the photo library. A photo that the form does not
 * queue is deleted at the next start, by `deleteUnusedPhotos`.
 */
export function usePhotoPicker(formHref: Href): PhotoPicker {
  const { photos } = useServices();
  const userId = useUserId();
  const recoveredCapture = useRecoveredCapture(formHref);
  const [status, setStatus] = useState<PhotoPickerStatus>("idle");

  /** `acquirePhotos` returns null if the camera permission is denied. */
  async function runCapture(
    formValues: object,
    acquirePhotos: () => Promise<string[] | null>,
  ): Promise<string[]> {
    setStatus("busy");
    setOpenCapture({ userId, formHref, formValues, startedAt: Date.now() });
    const [error, photoIds] = await attemptAsync(acquirePhotos);
    setOpenCapture(null);
    if (photoIds === null) {
      setStatus(error ? "failed" : "cameraDenied");
      return [];
    }
    setStatus("idle");
    return photoIds;
  }

  async function openCamera(): Promise<string[] | null> {
    return (await photos.requestCameraPermission()) ? compact([await photos.takePhoto()]) : null;
  }

  return {
    status,
    recoveredCapture,
    takePhoto: (formValues) => runCapture(formValues, openCamera),
    pickPhotos: (formValues, maxCount) => runCapture(formValues, () => photos.pickPhotos(maxCount)),
  };
}
