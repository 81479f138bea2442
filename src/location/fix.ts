import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
} from "expo-location";
import pTimeout from "p-timeout";

import type { Position } from "@/domain/geo/position";

/** A position that the phone measured at `time`, in epoch milliseconds. */
export type Fix = Position & { accuracyMetres: number | null; time: number };

const FIX_TIMEOUT_MS = 12_000;
const MAX_LAST_KNOWN_AGE_MS = 120_000;

export function convertToFix({ coords, timestamp }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMetres: coords.accuracy,
    time: Math.round(timestamp),
  };
}

/** Returns the phone's last position if it is at most 2 minutes old. Never waits for the GPS. */
export async function getRecentFix(): Promise<Fix | null> {
  return getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS }).then(
    (location) => location && convertToFix(location),
    () => null,
  );
}

/** Measures the position. After a failure or 12 s, returns a recent position or null. */
export async function getCurrentFix(): Promise<Fix | null> {
  const request = getCurrentPositionAsync({ accuracy: Accuracy.High });
  return pTimeout(request, { milliseconds: FIX_TIMEOUT_MS }).then(convertToFix, getRecentFix);
}
