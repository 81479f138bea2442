import { millisecondsInDay } from "date-fns/constants";
import { type CollectionReference, Timestamp } from "firebase-admin/firestore";

import { HISTORY_DURATIONS_MS, type StationHistory } from "@/domain/readings/history";
import type { Quantity, SeriesPoint } from "@/domain/readings/reading";
import { createConverter } from "@/functions/firestore/converter";
import { writeDocuments } from "@/functions/firestore/writeDocuments";
import type { Series } from "@/functions/readings/series";
import { getStationRef } from "@/functions/stations/catalogue";

/** Counted from the start of a day, so that its last reading outlives the longest chart. */
const RETENTION_MS = HISTORY_DURATIONS_MS["30d"] + 2 * millisecondsInDay;

/** One UTC day of a station. Values are keyed by time, so that writing a point twice is harmless. */
type DayDocument = Partial<Record<Quantity, Record<string, number>>> & {
  startTime: number;
  expireAt: Timestamp;
};

type StationDay = { stationCode: string; day: DayDocument };

function getDaysCollection(stationCode: string): CollectionReference<DayDocument> {
  return getStationRef(stationCode)
    .collection("days")
    .withConverter(createConverter<DayDocument>());
}

function getDayStartTime(time: number): number {
  return Math.floor(time / millisecondsInDay) * millisecondsInDay;
}

function splitIntoDays(seriesList: Series[]): StationDay[] {
  const stationDays: Record<string, StationDay> = {};
  for (const { stationCode, quantity, points } of seriesList) {
    for (const { time, value } of points) {
      const startTime = getDayStartTime(time);
      const { day } = (stationDays[`${stationCode}/${startTime}`] ??= {
        stationCode,
        day: { startTime, expireAt: Timestamp.fromMillis(startTime + RETENTION_MS) },
      });
      day[quantity] ??= {};
      day[quantity][time] = value;
    }
  }
  return Object.values(stationDays);
}

/** Merges `seriesList` into the history, with one write per station and day, and no read. */
export function writeHistory(seriesList: Series[]): Promise<void> {
  return writeDocuments(splitIntoDays(seriesList), (batch, { stationCode, day }) => {
    const date = new Date(day.startTime).toISOString().slice(0, "YYYY-MM-DD".length);
    batch.set(getDaysCollection(stationCode).doc(date), day, { merge: true });
  });
}

/** Returns every stored point from `startTime` to `endTime` inclusive, with one read per day. */
export async function readHistory(
  stationCode: string,
  startTime: number,
  endTime: number,
): Promise<StationHistory> {
  const { docs } = await getDaysCollection(stationCode)
    .where("startTime", ">=", getDayStartTime(startTime))
    .where("startTime", "<=", endTime)
    .get();
  const days = docs.map((document) => document.data());

  function listPoints(quantity: Quantity): SeriesPoint[] {
    return days
      .flatMap((day) => Object.entries(day[quantity] ?? {}))
      .map(([time, value]) => ({ time: Number(time), value }))
      .filter(({ time }) => time >= startTime && time <= endTime)
      .sort((first, second) => first.time - second.time);
  }
  return { flow: listPoints("flow"), height: listPoints("height") };
}
