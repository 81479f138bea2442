import fc from "fast-check";

import { resolveDepartmentCodes } from "@/functions/reports/departments";
import { GUILHERAND, PONT_D_AIN } from "@/test/support/testReports";

it.each([
  ["Pont-d'Ain", "01", PONT_D_AIN],
  ["Sartène", "2A", { lat: 41.621, lon: 8.974 }],
  ["Corte", "2B", { lat: 42.306, lon: 9.15 }],
  ["Petit-Bourg", "971", { lat: 16.189, lon: -61.659 }],
  ["Le Lamentin", "972", { lat: 14.615, lon: -61.002 }],
  ["Saül", "973", { lat: 3.622, lon: -53.208 }],
  ["Cilaos", "974", { lat: -21.135, lon: 55.472 }],
  ["Combani", "976", { lat: -12.787, lon: 45.133 }],
])("resolves %s to %s alone", (_name, expectedCode, position) => {
  expect(resolveDepartmentCodes(position)).toEqual([expectedCode]);
});

it("lists the containing department before its neighbour", () => {
  expect(resolveDepartmentCodes(GUILHERAND)).toEqual(["07", "26"]);
});

it("resolves the enclave of Valréas to the Vaucluse, not to the surrounding Drôme", () => {
  expect(resolveDepartmentCodes({ lat: 44.37, lon: 4.97 })[0]).toBe("84");
});

it("resolves a position just off the coast", () => {
  expect(resolveDepartmentCodes({ lat: 44.21, lon: -1.315 })).toEqual(["40"]);
});

it.each([
  ["Brussels", { lat: 50.85, lon: 4.35 }],
  ["the Bay of Biscay", { lat: 45, lon: -4 }],
])("finds no department for %s", (_name, position) => {
  expect(resolveDepartmentCodes(position)).toEqual([]);
});

it("leaves no gap between the departments of central France", () => {
  const positions = fc.record({
    lat: fc.integer({ min: 44_000, max: 48_500 }).map((value) => value / 1000),
    lon: fc.integer({ min: 0, max: 5_500 }).map((value) => value / 1000),
  });

  fc.assert(
    fc.property(positions, (position) => {
      expect(resolveDepartmentCodes(position)).not.toEqual([]);
    }),
    { numRuns: 30 },
  );
});
