import fc from "fast-check";

import { getMetresPerPoint } from "@/map/projection";
import { getScale, MAX_SCALE_WIDTH } from "@/map/scale";
import { MAX_ZOOM, MIN_ZOOM } from "@/services/map/baseStyle";

const center = { lat: 46, lon: 5 };

it.each([
  [0, 76.437],
  [60, 38.219],
])("at zoom 10 and latitude %i, covers %f m per point", (lat, expected) => {
  expect(getMetresPerPoint({ center: { lat, lon: 0 }, zoom: 10 })).toBeCloseTo(expected);
});

it.each([
  [5, 100_000],
  [11, 2000],
  [16, 50],
])("at zoom %i, shows a bar of %i m", (zoom, expected) => {
  expect(getScale({ center, zoom }).distanceMetres).toBe(expected);
});

it("keeps the bar between 40% and 100% of its maximum width", () => {
  fc.assert(
    fc.property(fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }), (zoom) => {
      const { width } = getScale({ center, zoom });

      expect(width).toBeGreaterThanOrEqual(0.4 * MAX_SCALE_WIDTH);
      expect(width).toBeLessThanOrEqual(MAX_SCALE_WIDTH);
    }),
  );
});
