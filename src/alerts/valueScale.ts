import { clamp, round } from "es-toolkit";

import { LEVEL_RANGES, THRESHOLD_RANGE_M3S, type ValueRange } from "@/domain/alerts/settingsSchema";
import type { Quantity } from "@/domain/readings/reading";

/** The values that a stepper's buttons go through. */
export type ValueScale = ValueRange & { quantity: Quantity; getStepSize(value: number): number };

/** Below the smallest step, and above the floating-point error of any value. */
const EPSILON = 1e-6;

export const THRESHOLD_SCALE: ValueScale = {
  ...THRESHOLD_RANGE_M3S,
  quantity: "flow",
  getStepSize: (value) => (value < 1 ? 0.1 : 0.5),
};

export const LEVEL_SCALES: Record<Quantity, ValueScale> = {
  flow: {
    ...LEVEL_RANGES.flow,
    quantity: "flow",
    // The second significant digit, which suits a brook as well as the Rhône.
    getStepSize: (value) => 10 ** (Math.floor(Math.log10(Math.max(value, 0.01))) - 1),
  },
  height: { ...LEVEL_RANGES.height, quantity: "height", getStepSize: () => 0.05 },
};

/** Returns the nearest value of `scale` above (`sign` 1) or below (`sign` −1) `value`. */
export function stepValue(scale: ValueScale, value: number, sign: 1 | -1): number {
  const offsetValue = value + sign * EPSILON;
  const stepSize = scale.getStepSize(offsetValue);
  const roundToStep = sign === 1 ? Math.ceil : Math.floor;
  return clamp(round(roundToStep(offsetValue / stepSize) * stepSize, 3), scale.min, scale.max);
}
