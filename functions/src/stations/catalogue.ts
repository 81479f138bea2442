import { isEqual, keyBy, sortBy } from "es-toolkit";
import { type DocumentReference, getFirestore } from "firebase-admin/firestore";

import { ApiError } from "@/domain/api/ApiError";
import type { Station } from "@/domain/stations/station";
import { createConverter } from "@/functions/firestore/converter";
import { writeDocuments } from "@/functions/firestore/writeDocuments";
import { encodeSnapshot, getSnapshotRef, readSnapshot } from "@/functions/snapshots/snapshotStore";

export function getStationRef(code: string): DocumentReference<Station> {
  return getFirestore().collection("stations").withConverter(createConverter<Station>()).doc(code);
}

/** Returns every station, closed and silent ones included, in one read. */
export async function readStations(): Promise<Station[]> {
  return (await readSnapshot("catalogue")) ?? [];
}

/** `code` must satisfy `stationCodeSchema`. Costs one small read. */
export async function findStation(code: string): Promise<Station | null> {
  return (await getStationRef(code).get()).data() ?? null;
}

export async function requireStation(code: string): Promise<Station> {
  const station = await findStation(code);
  if (!station) throw new ApiError("not-found", `No station has the code ${code}`);
  return station;
}

/** Adds or replaces `stations` and removes none. Returns the number that changed. */
export async function saveStations(stations: Station[]): Promise<number> {
  const storedStations = keyBy(await readStations(), ({ code }) => code);
  const changedStations = stations.filter(
    (station) => !isEqual(station, storedStations[station.code]),
  );
  await writeDocuments(changedStations, (batch, station) =>
    batch.set(getStationRef(station.code), station),
  );
  // Written last, so that the next run repeats the writes of an interrupted one.
  const catalogue = { ...storedStations, ...keyBy(changedStations, ({ code }) => code) };
  await getSnapshotRef("catalogue").set(encodeSnapshot(sortBy(Object.values(catalogue), ["code"])));
  return changedStations.length;
}
