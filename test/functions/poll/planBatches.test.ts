import { millisecondsInHour } from "date-fns/constants";
import fc from "fast-check";

import { planBatches } from "@/functions/poll/planBatches";

const NOW = Date.parse("2026-06-15T10:00:00Z");

/** The ages of a station's newest points, in hours. */
type StationAges = { flow?: number; height?: number; active?: boolean };

function getTimeHoursAgo(hours: number): number {
  return NOW - hours * millisecondsInHour;
}

function buildPoints(ageHours: number | undefined) {
  return ageHours === undefined ? [] : [{ time: getTimeHoursAgo(ageHours), value: 1 }];
}

/** Plans a poll for stations whose codes are their indexes. */
function planForAges(stationAges: StationAges[]) {
  const stations = stationAges.map(({ active = true }, index) => ({ code: `${index}`, active }));
  const histories = stationAges.flatMap(({ flow, height }, index) =>
    (flow ?? height) === undefined
      ? []
      : [[index, { flow: buildPoints(flow), height: buildPoints(height) }]],
  );
  return planBatches(stations, Object.fromEntries(histories), NOW);
}

it("requests both quantities together from the older of their newest points", () => {
  expect(planForAges([{ flow: 2, height: 1 }])).toMatchObject([
    { quantity: null, startTime: getTimeHoursAgo(2) },
  ]);
});

it("requests the quantities separately when one lags by more than 3 h", () => {
  expect(planForAges([{ flow: 48, height: 1 }])).toMatchObject([
    { quantity: "height", startTime: getTimeHoursAgo(1) },
    { quantity: "flow", startTime: getTimeHoursAgo(48) },
  ]);
});

it("starts a new station 25 h ago", () => {
  expect(planForAges([{}])).toMatchObject([{ startTime: getTimeHoursAgo(25) }]);
});

it("starts at most 27 days ago", () => {
  expect(planForAges([{ flow: 2000, height: 2000 }])).toMatchObject([
    { startTime: getTimeHoursAgo(27 * 24) },
  ]);
});

it("skips a closed station that has never reported", () => {
  expect(planForAges([{ active: false }])).toEqual([]);
});

it("puts a lagging station in a later batch of its own", () => {
  const batches = planForAges([14, 1, 1].map((age) => ({ flow: age, height: age })));

  expect(batches.map(({ stationCodes }) => stationCodes)).toEqual([["1", "2"], ["0"]]);
});

it("ends a batch before its stations repeat more than 12 h of rows in total", () => {
  const batches = planForAges([6, 1, 1, 1].map((age) => ({ flow: age, height: age })));

  expect(batches.map(({ stationCodes }) => stationCodes)).toEqual([["3"], ["0", "1", "2"]]);
});

it("puts at most 100 stations in a batch", () => {
  const batches = planForAges(Array(250).fill({ flow: 1, height: 1 }));

  expect(batches.map(({ stationCodes }) => stationCodes.length)).toEqual([100, 100, 50]);
});

it("requests every flow series once, from no later than its newest point", () => {
  const agesArbitrary = fc.array(fc.record({ flow: fc.nat(12), height: fc.nat(12) }));

  fc.assert(
    fc.property(agesArbitrary, (stationAges) => {
      const coveredCodes = planForAges(stationAges)
        .filter(({ quantity }) => quantity !== "height")
        .flatMap(({ stationCodes, startTime }) =>
          stationCodes.filter(
            (code) => startTime <= getTimeHoursAgo(stationAges[Number(code)].flow),
          ),
        );
      expect(coveredCodes.sort()).toEqual(Object.keys(stationAges).sort());
    }),
  );
});
