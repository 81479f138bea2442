import fc from "fast-check";

import { buildChartLayout } from "@/charts/chartLayout";
import { buildTimeTicks, buildValueAxis } from "@/charts/ticks";

const HOUR_MS = 3_600_000;
const BOUNDS = { right: 240, top: 0, bottom: 100 };

function buildLayout(valuesByHour) {
  const points = Object.entries(valuesByHour).map(([hour, value]) => ({
    time: Number(hour) * HOUR_MS,
    value,
  }));
  return buildChartLayout(
    { points, quantity: "flow", startTime: 0, endTime: 24 * HOUR_MS },
    BOUNDS,
  );
}

it("has no layout without points", () => {
  expect(buildLayout({})).toBeNull();
});

it("spans the whole range although the readings end early", () => {
  const layout = buildLayout({ 11: 5, 12: 5 });

  expect(layout.xScale(layout.lastPoint.time)).toBe(120);
});

it("breaks the line at a gap in the data", () => {
  const layout = buildLayout({ 1: 5, 2: 5, 3: 5, 8: 5, 9: 5 });

  expect(layout.segments.map((segment) => segment.length)).toEqual([3, 2]);
});

it("draws a 5% change in about a tenth of the height", () => {
  const { yScale } = buildLayout({ 1: 95, 2: 100 });

  expect(yScale(95) - yScale(100)).toBeCloseTo(10.4, 1);
});

it("keeps every point inside the plot", () => {
  const flows = fc.array(
    fc.integer({ min: -5_000, max: 5_000_000 }).map((litres) => litres / 1000),
    { minLength: 1 },
  );

  fc.assert(
    fc.property(flows, (values) => {
      const coordinates = values.map(buildLayout(values).yScale);

      expect(coordinates.filter((y) => !(y >= BOUNDS.top && y <= BOUNDS.bottom))).toEqual([]);
    }),
  );
});

it("chooses round value ticks", () => {
  expect(buildValueAxis(12, 57.6)).toEqual({ ticks: [0, 20, 40, 60], decimalCount: 0 });
});

it("covers any value range with three or four ticks", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5_000, max: 5_000_000 }),
      fc.integer({ min: 20, max: 9_000_000 }),
      (min, span) => {
        const { ticks } = buildValueAxis(min / 1000, (min + span) / 1000);

        expect([3, 4]).toContain(ticks.length);
        expect(Math.round(ticks[0] * 1000)).toBeLessThanOrEqual(min);
        expect(Math.round(ticks.at(-1) * 1000)).toBeGreaterThanOrEqual(min + span);
      },
    ),
  );
});

it("keeps the hour ticks on local sixth hours across a clock change", () => {
  const start = Date.parse("2026-03-28T15:00:00+01:00");

  const ticks = buildTimeTicks("24h", start, start + 24 * HOUR_MS);

  expect(ticks.map((time) => new Date(time).getHours())).toEqual([18, 0, 6, 12]);
});
