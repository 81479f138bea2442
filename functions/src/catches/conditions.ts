import type { CatchConditions, CatchInput } from "@/domain/catches/catch";
import {
  findNearestValue,
  getNextLookupTime,
  isWithinHistory,
  MAX_READING_OFFSET_MS,
} from "@/domain/catches/readings";
import type { ReadingLookup } from "@/functions/catches/catchDocuments";
import { loadHistory } from "@/functions/readings/loadHistory";
import type { ServerServices } from "@/functions/services/ServerServices";
import { requireStation } from "@/functions/stations/catalogue";
import { findWeather } from "@/functions/weather/findWeather";

type ReadingsResult = {
  readings: Pick<CatchConditions, "flowM3s" | "heightM" | "isAwaitingReading">;
  lookup: ReadingLookup | null;
};

/** Returns the readings nearest to a catch, and a lookup if nearer ones may still be published. */
export async function loadReadings(
  services: ServerServices,
  { stationCode, caughtAt }: Pick<CatchInput, "caughtAt" | "stationCode">,
  firstAttemptAt: number,
): Promise<ReadingsResult> {
  const now = services.clock.getTime();
  if (stationCode === null || !isWithinHistory(caughtAt, now)) {
    return { readings: { flowM3s: null, heightM: null, isAwaitingReading: false }, lookup: null };
  }
  const { flow, height } = await loadHistory(
    services,
    stationCode,
    caughtAt - MAX_READING_OFFSET_MS,
    caughtAt + MAX_READING_OFFSET_MS,
  );
  const isFinal = [flow, height].every((points) => points.some(({ time }) => time >= caughtAt));
  const nextAttemptAt = isFinal ? null : getNextLookupTime(caughtAt, firstAttemptAt, now);
  return {
    readings: {
      flowM3s: findNearestValue(flow, caughtAt),
      heightM: findNearestValue(height, caughtAt),
      isAwaitingReading: nextAttemptAt !== null && flow.length === 0 && height.length === 0,
    },
    lookup: nextAttemptAt === null ? null : { firstAttemptAt, nextAttemptAt },
  };
}

export async function loadConditions(
  services: ServerServices,
  input: CatchInput,
): Promise<{ conditions: CatchConditions; lookup: ReadingLookup | null }> {
  const station = input.stationCode === null ? null : await requireStation(input.stationCode);
  const [{ readings, lookup }, weather] = await Promise.all([
    loadReadings(services, input, services.clock.getTime()),
    findWeather(services, { lat: input.lat, lon: input.lon }, input.caughtAt),
  ]);
  const conditions = {
    riverName: station?.river ?? null,
    stationName: station?.name ?? null,
    ...readings,
    airTempC: weather?.tempC ?? null,
    pressureHpa: weather?.pressureHpa ?? null,
    weatherSourceName: weather?.sourceName ?? null,
  };
  return { conditions, lookup };
}
