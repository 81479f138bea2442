import { range } from "es-toolkit";

import type { FakeSeries } from "@/dev/hubeau/FakeStation";
import type { SeriesPoint } from "@/domain/readings/reading";

export type Schedule = {
  stepMs: number;
  /** The time between a measurement and its publication. */
  delayMs: number;
  /** When the station stops measuring. */
  stopTime: number;
};

export function createGeneratedSeries(
  getValue: FakeSeries["getValue"],
  { stepMs, delayMs, stopTime }: Schedule,
): FakeSeries {
  return {
    getValue,
    listTimes(startTime, endTime, now) {
      const lastTime = Math.min(endTime, now - delayMs, stopTime);
      return range(Math.ceil(startTime / stepMs) * stepMs, lastTime + 1, stepMs);
    },
  };
}

/** Returns a series that publishes each of `points`, which is sorted, when its time comes. */
export function createReplayedSeries(points: SeriesPoint[]): FakeSeries {
  const values = new Map(points.map(({ time, value }) => [time, value]));
  const times = [...values.keys()];
  return {
    getValue: (time) => values.get(time) ?? NaN,
    listTimes: (startTime, endTime, now) =>
      times.filter((time) => time >= startTime && time <= Math.min(endTime, now)),
  };
}

/** Returns what `series` has published at `stopTime`, followed by `point` and nothing more. */
export function appendPoint(series: FakeSeries, point: SeriesPoint, stopTime: number): FakeSeries {
  return {
    getValue: (time) => (time === point.time ? point.value : series.getValue(time)),
    listTimes(startTime, endTime) {
      const times = series.listTimes(startTime, endTime, stopTime);
      return point.time >= startTime && point.time <= endTime ? [...times, point.time] : times;
    },
  };
}
