import { getBucketIndex } from "@/functions/weather/averages";
import { computeAbsoluteErrors, computeBucketMeans } from "@/scripts/weather/bucketMeans";

const JUNE_NOON_INDEX = getBucketIndex(Date.UTC(2026, 5, 15, 12));
const TEN_VALUES = [10, 10, 10, 10, 10, 15, 15, 15, 15, 15];

function buildDailyPoints(values: number[], { monthIndex = 5, hour = 12 } = {}) {
  return values.map((value, index) => ({
    time: Date.UTC(2023, monthIndex, index + 1, hour),
    value,
  }));
}

it("averages the observations of one month and hour", () => {
  expect(computeBucketMeans(buildDailyPoints(TEN_VALUES))[JUNE_NOON_INDEX]).toBe(12.5);
});

it.each([
  ["hour", { hour: 15 }],
  ["month", { monthIndex: 6 }],
])("leaves out an observation of another %s", (_name, bucket) => {
  const points = [...buildDailyPoints(TEN_VALUES), ...buildDailyPoints([40], bucket)];

  expect(computeBucketMeans(points)[JUNE_NOON_INDEX]).toBe(12.5);
});

it("has no mean for fewer than 10 observations", () => {
  expect(computeBucketMeans(buildDailyPoints(TEN_VALUES.slice(1)))[JUNE_NOON_INDEX]).toBeNull();
});

it("measures each observation against the mean of its bucket", () => {
  expect(computeAbsoluteErrors(buildDailyPoints(TEN_VALUES))).toEqual(Array(10).fill(2.5));
});
