import { computeTotals } from "@/domain/catches/totals";
import { buildCatch } from "@/test/support/catches";

it("counts the catches of the local calendar year", () => {
  const times = [new Date(2025, 11, 31, 23, 59), new Date(2026, 0, 1, 0, 1)];
  const catches = times.map((time) => buildCatch({ caughtAt: time.getTime() }));

  expect(computeTotals(catches, 2026).yearCount).toBe(1);
});

it("counts the spellings of a species once", () => {
  const catches = ["Pike", "brochet", "Aïmara", "aimara"].map((species) => buildCatch({ species }));

  expect(computeTotals(catches, 2026).speciesCount).toBe(2);
});

it.each([
  [[36, null, 71], 71],
  [[null], null],
])("gives the longest of %j as %j", (lengths, expected) => {
  const catches = lengths.map((lengthCm) => buildCatch({ lengthCm }));

  expect(computeTotals(catches, 2026).maxLengthCm).toBe(expected);
});
