import { createHash } from "node:crypto";
import { gunzipSync, gzipSync } from "node:zlib";

import { type DocumentReference, getFirestore, type Transaction } from "firebase-admin/firestore";

import type { StationHistory } from "@/domain/readings/history";
import type { LatestReadings } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import { createConverter } from "@/functions/firestore/converter";

/** National data sets, each stored as one document so that using it costs one read. */
export type SnapshotContents = {
  /** Every station of the referentiel. */
  catalogue: Station[];
  /** The stations that have reported at least once. */
  reportingStations: Station[];
  latestReadings: LatestReadings;
  /** The last points of each series, by station code. The poll resumes from them. */
  recentHistories: Record<string, StationHistory>;
};

export type SnapshotName = keyof SnapshotContents;

type SnapshotDocument = { gzippedJson: Buffer; hash: string };

export function getSnapshotRef(name: SnapshotName): DocumentReference<SnapshotDocument> {
  return getFirestore()
    .collection("snapshots")
    .withConverter(createConverter<SnapshotDocument>())
    .doc(name);
}

/** Returns null if the snapshot has never been written. */
export async function readSnapshot<Name extends SnapshotName>(
  name: Name,
  transaction?: Transaction,
): Promise<SnapshotContents[Name] | null> {
  const snapshotRef = getSnapshotRef(name);
  const document = (await (transaction ? transaction.get(snapshotRef) : snapshotRef.get())).data();
  return document ? JSON.parse(gunzipSync(document.gzippedJson).toString()) : null;
}

export function encodeSnapshot(content: SnapshotContents[SnapshotName]): SnapshotDocument {
  const json = JSON.stringify(content);
  return {
    gzippedJson: gzipSync(json),
    hash: createHash("sha256").update(json).digest("base64url"),
  };
}
