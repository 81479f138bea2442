import { computeDestinationPoint } from "geolib";

import { BUCKET_COUNT, getBucketIndex } from "@/functions/weather/averages";
import { bundledWeatherSource } from "@/functions/weather/bundledWeatherSource";
import { findSeasonalAverage } from "@/functions/weather/findSeasonalAverage";

const PONT_D_AIN = { lat: 46.048, lon: 5.339 };
const TIME = Date.parse("2026-06-15T12:00Z");

function buildWeatherStation(name: string, distanceKm: number, pressureHpa: number | null = 1016) {
  const { latitude, longitude } = computeDestinationPoint(PONT_D_AIN, distanceKm * 1000, 90);
  return {
    name,
    lat: latitude,
    lon: longitude,
    tempC: Array(BUCKET_COUNT).fill(17),
    pressureHpa: Array(BUCKET_COUNT).fill(pressureHpa),
  };
}

describe("findSeasonalAverage", () => {
  it("returns the seasonal average of the nearest weather station", () => {
    const stations = [buildWeatherStation("Far", 80), buildWeatherStation("Near", 40)];

    expect(findSeasonalAverage(stations, PONT_D_AIN, TIME)).toEqual({
      ...PONT_D_AIN,
      time: TIME,
      tempC: 17,
      pressureHpa: 1016,
      kind: "seasonal-average",
      sourceName: "Near",
    });
  });

  it("uses a weather station 149 km away", () => {
    expect(findSeasonalAverage([buildWeatherStation("Far", 149)], PONT_D_AIN, TIME)?.tempC).toBe(
      17,
    );
  });

  it("returns null if the nearest weather station is 151 km away", () => {
    expect(findSeasonalAverage([buildWeatherStation("Far", 151)], PONT_D_AIN, TIME)).toBeNull();
  });

  it("names both weather stations when the pressure comes from the second", () => {
    const stations = [buildWeatherStation("Near", 40, null), buildWeatherStation("Far", 80, 1012)];

    expect(findSeasonalAverage(stations, PONT_D_AIN, TIME)).toMatchObject({
      pressureHpa: 1012,
      sourceName: "Near / Far",
    });
  });

  it("leaves the pressure empty if no weather station in range reports it", () => {
    const stations = [buildWeatherStation("Near", 40, null)];

    expect(findSeasonalAverage(stations, PONT_D_AIN, TIME)?.pressureHpa).toBeNull();
  });
});

describe("getBucketIndex", () => {
  it.each([
    ["2026-01-10T01:29Z", 0],
    ["2026-01-10T01:31Z", 1],
    ["2026-02-10T00:00Z", 8],
    ["2026-12-31T21:00Z", 95],
    ["2026-12-31T23:00Z", 0],
  ])("puts %s in bucket %d", (isoTime, expected) => {
    expect(getBucketIndex(Date.parse(isoTime))).toBe(expected);
  });
});

describe("bundledWeatherSource", () => {
  it.each([
    ["Lyon", PONT_D_AIN],
    ["Bastia", { lat: 42.5, lon: 9.3 }],
    ["Saint-Denis", { lat: -21.05, lon: 55.6 }],
  ])("covers the rivers around %s", async (expected, position) => {
    expect((await bundledWeatherSource.getWeather(position, TIME))?.sourceName).toBe(expected);
  });

  it("holds the means of June 2023 at noon in Lyon", async () => {
    const weather = await bundledWeatherSource.getWeather(PONT_D_AIN, TIME);

    expect(weather).toMatchObject({ tempC: 25.9, pressureHpa: 1014.4 });
  });
});
