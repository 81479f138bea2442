import { range } from "es-toolkit";
import fc from "fast-check";

import { downsampleSeries } from "@/domain/readings/downsample";
import type { SeriesPoint } from "@/domain/readings/reading";

const seriesArbitrary = fc
  .uniqueArray(fc.record({ time: fc.nat(10_000), value: fc.integer({ min: -50, max: 50 }) }), {
    selector: ({ time }) => time,
    size: "medium",
  })
  .map((points) => points.sort((first, second) => first.time - second.time));
const limitArbitrary = fc.integer({ min: 2, max: 30 });

function getValueRange(points: SeriesPoint[]) {
  const values = points.map(({ value }) => value);
  return [Math.min(...values), Math.max(...values)];
}

it("returns at most maxPointCount points", () => {
  fc.assert(
    fc.property(seriesArbitrary, limitArbitrary, (points, limit) => {
      expect(downsampleSeries(points, limit).length).toBeLessThanOrEqual(limit);
    }),
  );
});

it("keeps the exact minimum and maximum", () => {
  fc.assert(
    fc.property(seriesArbitrary, limitArbitrary, (points, limit) => {
      expect(getValueRange(downsampleSeries(points, limit))).toEqual(getValueRange(points));
    }),
  );
});

it("keeps the first and last points if maxPointCount is at least 4", () => {
  fc.assert(
    fc.property(seriesArbitrary, fc.integer({ min: 4, max: 30 }), (points, limit) => {
      const result = downsampleSeries(points, limit);
      expect([result[0], result.at(-1)]).toEqual([points[0], points.at(-1)]);
    }),
  );
});

it("returns original points in their original order", () => {
  fc.assert(
    fc.property(seriesArbitrary, limitArbitrary, (points, limit) => {
      const result = downsampleSeries(points, limit);
      expect(result).toEqual(points.filter((point) => result.includes(point)));
    }),
  );
});

it("keeps a secondary peak of one reading", () => {
  const points = range(1000).map((time) => ({ time, value: { 200: 90, 700: 30 }[time] ?? 1 }));

  expect(downsampleSeries(points, 20)).toContainEqual({ time: 700, value: 30 });
});

it("returns a short series unchanged", () => {
  const points = range(10).map((time) => ({ time, value: 1 }));

  expect(downsampleSeries(points, 10)).toEqual(points);
});

it.each([1, 4.5, NaN])("rejects a maxPointCount of %d", (maxPointCount) => {
  expect(() => downsampleSeries([], maxPointCount)).toThrow(RangeError);
});
