import {
  type Catch,
  type CatchInput,
  EMPTY_CONDITIONS,
  hasSameTimeAndStation,
} from "@/domain/catches/catch";
import type { Station } from "@/domain/stations/station";
import type { WithEntry } from "@/outbox/mergeEntries";

/** A catch whose photos have a null `url` until they are uploaded. */
export type LocalCatch = Omit<Catch, "photos"> & { photos: { id: string; url: string | null }[] };

export type CatchItem = WithEntry<LocalCatch>;

/** Predicts what the server stores for `input`, except for conditions that it has yet to attach. */
export function applyCatchInput(
  { photoIds, ...fields }: CatchInput,
  record: LocalCatch | undefined,
  stations: Station[],
): LocalCatch {
  const photos = photoIds.map(
    (id) => record?.photos.find((photo) => photo.id === id) ?? { id, url: null },
  );
  if (record && hasSameTimeAndStation(record, fields)) {
    return { ...fields, photos, conditions: record.conditions };
  }
  const station = stations.find(({ code }) => code === fields.stationCode);
  const conditions = {
    ...EMPTY_CONDITIONS,
    riverName: station?.river ?? null,
    stationName: station?.name ?? null,
    isAwaitingReading: fields.stationCode !== null,
  };
  return { ...fields, photos, conditions };
}
