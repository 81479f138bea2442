import fc from "fast-check";

import { getDistanceMetres } from "@/domain/geo/position";
import {
  isPresenceReportDue,
  MAX_ROUNDING_ERROR_METRES,
  roundPosition,
} from "@/domain/presence/presence";

const POSITION = { lat: 46, lon: 5 };
const LAST_REPORT = { position: POSITION, time: 0 };

describe("isPresenceReportDue", () => {
  it("is true before the first report", () => {
    expect(isPresenceReportDue(null, POSITION, 0)).toBe(true);
  });

  it.each([
    { elapsedMs: 119_999, expected: false },
    { elapsedMs: 120_000, expected: true },
  ])("is $expected after $elapsedMs ms without moving", ({ elapsedMs, expected }) => {
    expect(isPresenceReportDue(LAST_REPORT, POSITION, elapsedMs)).toBe(expected);
  });

  it.each([
    { distanceMetres: 245, lat: 46.0022, expected: false },
    { distanceMetres: 256, lat: 46.0023, expected: true },
  ])("is $expected after moving $distanceMetres m", ({ lat, expected }) => {
    expect(isPresenceReportDue(LAST_REPORT, { ...POSITION, lat }, 1_000)).toBe(expected);
  });
});

describe("roundPosition", () => {
  it("moves a position by less than 80 m", () => {
    const positions = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(positions, (position) => {
        expect(getDistanceMetres(position, roundPosition(position))).toBeLessThan(
          MAX_ROUNDING_ERROR_METRES,
        );
      }),
    );
  });
});
