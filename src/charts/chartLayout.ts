import { greatest, least, median, pairs } from "d3-array";
import { type ScaleLinear, scaleLinear } from "d3-scale";
import { millisecondsInMinute } from "date-fns/constants";

import type { Quantity, SeriesPoint } from "@/domain/readings/reading";

export type ChartSeries = {
  /** Oldest first. */
  points: SeriesPoint[];
  quantity: Quantity;
  startTime: number;
  endTime: number;
};

/** Pixel coordinates of the plot's edges. Its left edge is at 0. */
export type PlotBounds = { right: number; top: number; bottom: number };

export type ChartLayout = {
  bounds: PlotBounds;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  points: SeriesPoint[];
  /** `points`, split at each gap in the data. */
  segments: SeriesPoint[][];
  minPoint: SeriesPoint;
  maxPoint: SeriesPoint;
  lastPoint: SeriesPoint;
};

/** Stations report at least hourly. */
const MIN_GAP_MS = 90 * millisecondsInMinute;
/** Downsampling can leave two neighbours this fraction of the range apart. */
const DOWNSAMPLING_GAP_RATIO = 1 / 140;

function splitAtGaps(points: SeriesPoint[], durationMs: number): SeriesPoint[][] {
  const medianStepMs = median(pairs(points), ([first, second]) => second.time - first.time) ?? 0;
  const maxStepMs = Math.max(
    MIN_GAP_MS,
    Math.min(3 * medianStepMs, 2 * MIN_GAP_MS),
    durationMs * DOWNSAMPLING_GAP_RATIO,
  );
  const segments: SeriesPoint[][] = [];
  let previousTime = -Infinity;
  for (const point of points) {
    if (point.time - previousTime > maxStepMs) segments.push([]);
    segments.at(-1)?.push(point);
    previousTime = point.time;
  }
  return segments;
}

/** Spans at least 40% of the flow, or 20 cm, so that a small variation does not fill the chart. */
function getValueDomain(min: number, max: number, quantity: Quantity): [number, number] {
  const minSpan = quantity === "flow" ? Math.max(Math.abs(max) * 0.4, 0.02) : 0.2;
  const span = Math.max(max - min, minSpan);
  const middle = (min + max) / 2;
  const lowerBound = middle - span * 0.7;
  return [min >= 0 ? Math.max(lowerBound, 0) : lowerBound, Math.max(middle + span / 2, max)];
}

/** Returns null if the series has no point in its range. */
export function buildChartLayout(series: ChartSeries, bounds: PlotBounds): ChartLayout | null {
  const { quantity, startTime, endTime } = series;
  const points = series.points.filter(({ time }) => time >= startTime);
  const minPoint = least(points, ({ value }) => value);
  const maxPoint = greatest(points, ({ value }) => value);
  const lastPoint = points.at(-1);
  if (!minPoint || !maxPoint || !lastPoint) return null;

  const valueDomain = getValueDomain(minPoint.value, maxPoint.value, quantity);
  return {
    bounds,
    // The phone's clock can be behind the station's.
    xScale: scaleLinear([startTime, Math.max(endTime, lastPoint.time)], [0, bounds.right]),
    yScale: scaleLinear(valueDomain, [bounds.bottom, bounds.top]),
    points,
    segments: splitAtGaps(points, endTime - startTime),
    minPoint,
    maxPoint,
    lastPoint,
  };
}
