import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  type LocationOptions,
} from "expo-location";
import pTimeout from "p-timeout";

import type { MeasuredPosition } from "@/domain/geo/accuracy";

/** A position that the phone measured at `time`, in epoch milliseconds. */
export type Fix = MeasuredPosition & { time: number };

const FIX_TIMEOUT_MS = 12_000;
const MAX_FIX_AGE_MS = 120_000;

export function convertToFix({ coords, timestamp }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMetres: coords.accuracy,
    time: Math.round(timestamp),
  };
}

export function isFixStale(fix: Fix, now: number): boolean {
  return now - fix.time > MAX_FIX_AGE_MS;
}

/** Returns the phone's last position if it is at most 2 minutes old. Never waits for the GPS. */
export async function getRecentFix(): Promise<Fix | null> {
  return getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }).then(
    (location) => location && convertToFix(location),
    () => null,
  );
}

/** Measures the position. After a failure or 12 s, returns a recent position or null. */
export async function measureFix(options: LocationOptions): Promise<Fix | null> {
  const request = getCurrentPositionAsync(options);
  return pTimeout(request, { milliseconds: FIX_TIMEOUT_MS }).then(convertToFix, getRecentFix);
}

/** Calls `measureFix`. If location is turned off, Android first offers to turn it on. */
export function getCurrentFix(): Promise<Fix | null> {
  return measureFix({ accuracy: Accuracy.High });
}
