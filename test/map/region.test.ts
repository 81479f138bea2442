import fc from "fast-check";

import { getScreenOffset } from "@/map/projection";
import { fitCamera, getEnclosingRegion } from "@/map/region";

const MAP_SIZE = { width: 360, height: 220 };
const PONT_D_AIN = { lat: 46.04812, lon: 5.33905 };

const positionInFrance = fc.record({
  lat: fc.double({ min: 42, max: 51, noNaN: true }),
  lon: fc.double({ min: -5, max: 9, noNaN: true }),
});

it("frames every position inside the map", () => {
  fc.assert(
    fc.property(fc.array(positionInFrance, { minLength: 1 }), (positions) => {
      const camera = fitCamera(getEnclosingRegion(positions), MAP_SIZE, 16);

      const offsets = positions.map((position) => getScreenOffset(position, camera));

      const maxOffset = Math.max(...offsets.map(({ x, y }) => Math.hypot(x, y)));
      expect(maxOffset).toBeLessThan(MAP_SIZE.height / 2);
    }),
  );
});

it("shows 500 m around a single position", () => {
  expect(getEnclosingRegion([PONT_D_AIN])).toEqual({ center: PONT_D_AIN, radiusMetres: 500 });
});

it("shows mainland France without positions", () => {
  expect(getEnclosingRegion([]).radiusMetres).toBeGreaterThan(500_000);
});

it("leaves the padding between the region and the map's nearest edge", () => {
  const camera = fitCamera({ center: PONT_D_AIN, radiusMetres: 5000 }, MAP_SIZE, 10);
  const position5KmNorth = { ...PONT_D_AIN, lat: PONT_D_AIN.lat + 0.04492 };

  expect(getScreenOffset(position5KmNorth, camera).y).toBeCloseTo(-100, 0);
});
