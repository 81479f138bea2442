import { millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import { getLatestPoint, selectRecentPoints } from "@/functions/readings/recentPoints";

/** Returns points whose value is their minute. */
function buildPoints(minutes: number[]) {
  return minutes.map((minute) => ({ time: minute * millisecondsInMinute, value: minute }));
}

it.each([5, 6, 10, 12, 15, 20, 30, 60])(
  "measures the change over exactly one hour at a step of %i minutes",
  (stepMinutes) => {
    const recentPoints = selectRecentPoints(buildPoints(range(0, 300, stepMinutes)));

    expect(getLatestPoint(recentPoints)?.hourChange).toBe(60);
  },
);

it("gives no change when the series has a gap one hour earlier", () => {
  expect(getLatestPoint(buildPoints([0, 100, 120]))?.hourChange).toBeNull();
});

it("keeps 16 points of a series with a one-minute step", () => {
  expect(selectRecentPoints(buildPoints(range(0, 300)))).toHaveLength(16);
});

it("keeps the newest point whatever the order of the input", () => {
  expect(selectRecentPoints(buildPoints([12, 13, 11])).at(-1)?.value).toBe(13);
});
