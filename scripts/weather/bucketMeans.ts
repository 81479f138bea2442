import { groupBy, meanBy, range, round } from "es-toolkit";

import type { SeriesPoint } from "@/domain/readings/reading";
import { BUCKET_COUNT, getBucketIndex } from "@/functions/weather/averages";

const MIN_OBSERVATION_COUNT = 10;

/** Returns the mean of `points` in each bucket, to one decimal; null below 10 observations. */
export function computeBucketMeans(points: SeriesPoint[]): (number | null)[] {
  const pointsByBucket = groupBy(points, ({ time }) => getBucketIndex(time));
  return range(BUCKET_COUNT).map((bucketIndex) => {
    const bucketPoints = pointsByBucket[bucketIndex] ?? [];
    if (bucketPoints.length < MIN_OBSERVATION_COUNT) return null;
    const bucketMean = meanBy(bucketPoints, ({ value }) => value);
    return round(bucketMean, 1);
  });
}

/** Returns the distance between each of `points` and the mean of its bucket. */
export function computeAbsoluteErrors(points: SeriesPoint[]): number[] {
  const bucketMeans = computeBucketMeans(points);
  return points.flatMap(({ time, value }) => {
    const bucketMean = bucketMeans[getBucketIndex(time)] ?? null;
    return bucketMean === null ? [] : [Math.abs(value - bucketMean)];
  });
}
