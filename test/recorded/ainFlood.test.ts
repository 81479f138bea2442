import { readRecordedPoints } from "@/dev/hubeau/recordedFiles";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import { simulateRule } from "@/domain/alerts/simulateRule";
import { buildLevelSettings, buildSettings } from "@/test/support/alerts";
import { recordedDataDirectory } from "@/test/support/recordedData";

// The Ain peaked at 1,002 m³/s on 2023-11-15, the highest flow of the recording.
const START_TIME = Date.parse("2023-11-10T00:00:00Z");
const FLOOD_END_TIME = Date.parse("2023-11-25T00:00:00Z");

function readPointsUntil(endTime: number) {
  const points = readRecordedPoints(recordedDataDirectory, `${STATION_CODES.ain}_Q`);
  return points.filter(({ time }) => time >= START_TIME && time <= endTime);
}

it("fires a rise-only rule again after the flood", () => {
  const endTime = Date.parse("2024-01-01T00:00:00Z");
  const settings = buildSettings({ direction: "rise", thresholdM3s: 5 });

  const notifications = simulateRule(settings, readPointsUntil(endTime), endTime);

  expect(notifications.at(-1)?.time).toBeGreaterThan(FLOOD_END_TIME);
});

it("fires a level rule once as the flood rises and once as it recedes", () => {
  const settings = buildLevelSettings({ levelValue: 900 });

  const notifications = simulateRule(settings, readPointsUntil(FLOOD_END_TIME), FLOOD_END_TIME);

  expect(notifications.map(({ event }) => Math.sign(event.delta))).toEqual([1, -1]);
});
