import { type DocumentReference, getFirestore, Timestamp } from "firebase-admin/firestore";
import { geohashForLocation, geohashQueryBounds } from "geofire-common";

import type { Position } from "@/domain/geo/position";
import {
  MAX_ROUNDING_ERROR_METRES,
  NEARBY_RADIUS_METRES,
  PRESENCE_LIFETIME_MS,
} from "@/domain/presence/presence";
import { createConverter } from "@/functions/firestore/converter";
import { getUserCollection } from "@/functions/firestore/users";

const COLLECTION_NAME = "presence";

/** geofire measures on an ellipsoid and geolib on a sphere. 1% covers their difference. */
const QUERY_RADIUS_METRES = (NEARBY_RADIUS_METRES + MAX_ROUNDING_ERROR_METRES) * 1.01;

export type Presence = Position & {
  userId: string;
  geohash: string;
  /** A copy of the user's setting, so that listing dots reads no user document. */
  visibleToOthers: boolean;
  updatedAt: number;
  expireAt: Timestamp;
};

export function getPresenceRef(userId: string): DocumentReference<Presence> {
  return getUserCollection<Presence>(userId, COLLECTION_NAME).doc("current");
}

export function buildPresence(userId: string, { lat, lon }: Position, now: number): Presence {
  return {
    userId,
    lat,
    lon,
    geohash: geohashForLocation([lat, lon]),
    visibleToOthers: true,
    updatedAt: now,
    expireAt: Timestamp.fromMillis(now + PRESENCE_LIFETIME_MS),
  };
}

/** Returns disjoint [start, end) geohash ranges that cover the 5 km around `center`. */
export function getGeohashRanges(center: Position): [string, string][] {
  return geohashQueryBounds([center.lat, center.lon], QUERY_RADIUS_METRES);
}

/** Returns the fresh presences in the geohash ranges around `center`, except `callerId`'s. */
export async function readCandidatePresences(
  callerId: string,
  center: Position,
  now: number,
): Promise<Presence[]> {
  const freshPresences = getFirestore()
    .collectionGroup(COLLECTION_NAME)
    .withConverter(createConverter<Presence>())
    .where("expireAt", ">", Timestamp.fromMillis(now))
    .orderBy("geohash")
    .orderBy("expireAt");
  const snapshots = await Promise.all(
    getGeohashRanges(center).map(([start, end]) =>
      freshPresences.where("geohash", ">=", start).where("geohash", "<", end).get(),
    ),
  );
  return snapshots
    .flatMap((snapshot) => snapshot.docs.map((document) => document.data()))
    .filter((presence) => presence.userId !== callerId);
}
