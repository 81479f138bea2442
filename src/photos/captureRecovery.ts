import AsyncStorage from "@react-native-async-storage/async-storage";
import { cloneDeep, isEqual } from "es-toolkit";
import { type Href, router } from "expo-router";
import { useEffect, useState } from "react";
import { mixed, number, object, string } from "yup";

import { useUserId } from "@/account/session";
import { deleteUnusedPhotos } from "@/photos/deleteUnusedPhotos";
import { useServices } from "@/services/AppServices";
import type { PhotoService } from "@/services/photos/PhotoService";
import { createPersistedStore } from "@/storage/persistedStore";
import { warnStorageFailure } from "@/storage/storedValue";

/** The form that opened the camera or the picker, during which Android may destroy the app. */
type Capture = { userId: string | null; formHref: Href; formValues: object; startedAt: number };

export type RecoveredCapture = Capture & { photoIds: string[] };

const captureSchema = object({
  userId: string().nullable().defined(),
  formHref: mixed<Href>().required(),
  formValues: mixed<object>().required(),
  startedAt: number().required(),
});

const captureStore = createPersistedStore(
  "openCapture",
  object({ capture: captureSchema.nullable().default(null) }),
);

let recoveredCapture: RecoveredCapture | null = null;

export function setOpenCapture(capture: Capture | null): void {
  // A copy, because Valtio would turn the form's own values into proxies.
  captureStore.capture = cloneDeep(capture);
}

async function recoverCapture(photos: PhotoService, userId: string | null): Promise<void> {
  const capture = cloneDeep(captureStore.capture);
  setOpenCapture(null);
  if (!capture || capture.userId !== userId) return;

  const photoIds = await photos.recoverPendingPhotos().catch(warnStorageFailure);
  recoveredCapture = { ...capture, photoIds: photoIds ?? [] };
  router.push(capture.formHref);
}

/** At start, reopens the form whose capture was interrupted and deletes the photos of abandoned forms. */
export function useCaptureRecovery(): void {
  const { photos } = useServices();
  const userId = useUserId();
  // First, because `recoverCapture` clears the capture.
  useEffect(() => {
    const formValues = captureStore.capture?.formValues ?? {};
    deleteUnusedPhotos(photos, AsyncStorage, formValues).catch(warnStorageFailure);
  }, [photos]);
  useEffect(() => void recoverCapture(photos, userId), [photos, userId]);
}

/** Returns the interrupted capture if it is this user's and came from `formHref`, else null. */
export function useRecoveredCapture(formHref: Href): RecoveredCapture | null {
  const userId = useUserId();
  const [capture] = useState(() => recoveredCapture);
  useEffect(() => {
    recoveredCapture = null;
  }, []);
  return capture?.userId === userId && isEqual(capture.formHref, formHref) ? capture : null;
}
