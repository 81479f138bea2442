import { compact, sortBy, uniq } from "es-toolkit";

import { getDistanceMetres, type Position } from "@/domain/geo/position";
import type { WeatherSnapshot } from "@/domain/weather/weather";
import { getBucketIndex, type WeatherStationAverages } from "@/functions/weather/averages";

const MAX_DISTANCE_METRES = 150_000;

/**
 * Takes each value from the nearest weather station within 150 km that has it: two mountain
 * stations report no sea-level pressure. Returns null if none has a temperature.
 */
export function findSeasonalAverage(
  weatherStations: WeatherStationAverages[],
  position: Position,
  time: number,
): WeatherSnapshot | null {
  const bucketIndex = getBucketIndex(time);
  const candidates = weatherStations
    .map((station) => ({
      name: station.name,
      distanceMetres: getDistanceMetres(position, station),
      tempC: station.tempC[bucketIndex] ?? null,
      pressureHpa: station.pressureHpa[bucketIndex] ?? null,
    }))
    .filter(({ distanceMetres }) => distanceMetres <= MAX_DISTANCE_METRES);
  const sortedCandidates = sortBy(candidates, ["distanceMetres"]);

  const temperatureSource = sortedCandidates.find(({ tempC }) => tempC !== null);
  const pressureSource = sortedCandidates.find(({ pressureHpa }) => pressureHpa !== null);
  if (!temperatureSource || temperatureSource.tempC === null) return null;

  return {
    lat: position.lat,
    lon: position.lon,
    time,
    tempC: temperatureSource.tempC,
    pressureHpa: pressureSource?.pressureHpa ?? null,
    kind: "seasonal-average",
    sourceName: uniq(compact([temperatureSource.name, pressureSource?.name])).join(" / "),
  };
}
