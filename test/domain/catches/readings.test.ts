import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { array, assert, integer, property } from "fast-check";

import { findNearestValue, getNextLookupTime } from "@/domain/catches/readings";

describe("findNearestValue", () => {
  it.each([
    [millisecondsInHour, 5],
    [-millisecondsInHour, 5],
    [millisecondsInHour + 1, null],
    [-millisecondsInHour - 1, null],
  ])("gives a reading %d ms from the catch as %j", (time, expected) => {
    expect(findNearestValue([{ time, value: 5 }], 0)).toBe(expected);
  });

  it("chooses the smallest offset among any readings within 1 h", () => {
    const offset = integer({ min: -millisecondsInHour, max: millisecondsInHour });
    assert(
      property(array(offset, { minLength: 1 }), (times) => {
        const points = times.map((time) => ({ time, value: Math.abs(time) }));

        expect(findNearestValue(points, 0)).toBe(Math.min(...times.map(Math.abs)));
      }),
    );
  });
});

describe("getNextLookupTime", () => {
  it("waits for a quarter of the elapsed time", () => {
    expect(getNextLookupTime(0, 0, 4 * millisecondsInHour)).toBe(5 * millisecondsInHour);
  });

  it("stops 7 days after the first attempt", () => {
    expect(getNextLookupTime(0, 0, 7 * millisecondsInDay)).toBeNull();
  });

  it("stops once the catch is older than the history", () => {
    expect(getNextLookupTime(0, 29 * millisecondsInDay, 31 * millisecondsInDay)).toBeNull();
  });
});
