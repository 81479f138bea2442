import { LEVEL_SCALES, stepValue, THRESHOLD_SCALE } from "@/alerts/valueScale";

it.each([
  [0.2, 1, 0.3],
  [0.3, -1, 0.2],
  [0.25, 1, 0.3],
  [1, 1, 1.5],
  [1, -1, 0.9],
  [5, 1, 5],
  [7, -1, 5],
  [0, 1, 0.1],
] as const)("steps the threshold %p by %p to %p", (value, sign, expected) => {
  expect(stepValue(THRESHOLD_SCALE, value, sign)).toBe(expected);
});

it.each([
  ["flow", 0.131, 1, 0.14],
  ["flow", 100, 1, 110],
  ["flow", 100, -1, 99],
  ["flow", 0, 1, 0.001],
  ["height", 1.84, 1, 1.85],
  ["height", 0, -1, -0.05],
] as const)("steps the %s level %p by %p to %p", (quantity, value, sign, expected) => {
  expect(stepValue(LEVEL_SCALES[quantity], value, sign)).toBe(expected);
});
