import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachHourOfInterval } from "date-fns/eachHourOfInterval";
import { isMonday } from "date-fns/isMonday";
import { range } from "es-toolkit";

import type { HistoryRange } from "@/domain/readings/history";

export type ValueAxis = { ticks: number[]; decimalCount: number };

const ROUND_STEPS = range(-3, 6).flatMap((exponent) =>
  [1, 2, 3, 4, 5].map((factor) => ({
    step: factor * 10 ** exponent,
    decimalCount: Math.max(-exponent, 0),
  })),
);

/** Returns three or four round values, the first at most `min` and the last at least `max`. */
export function buildValueAxis(min: number, max: number): ValueAxis {
  for (const { step, decimalCount } of ROUND_STEPS) {
    const firstIndex = Math.floor(min / step);
    const tickCount = Math.max(Math.ceil(max / step) - firstIndex + 1, 3);
    if (tickCount <= 4) {
      return {
        ticks: range(tickCount).map((offset) => (firstIndex + offset) * step),
        decimalCount,
      };
    }
  }
  return { ticks: [min, max], decimalCount: 0 };
}

export const TIME_TICK_PATTERNS: Record<HistoryRange, string> = {
  "24h": "HH:mm",
  "7d": "EEE",
  "30d": "d MMM",
};

/** Returns local times: every sixth hour, every midnight or every Monday. */
export function buildTimeTicks(historyRange: HistoryRange, start: number, end: number): number[] {
  const dates =
    historyRange === "24h"
      ? eachHourOfInterval({ start, end }).filter((date) => date.getHours() % 6 === 0)
      : eachDayOfInterval({ start, end }).filter((date) => historyRange === "7d" || isMonday(date));
  return dates.map(Number).filter((time) => time >= start);
}
