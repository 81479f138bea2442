import { scaleLinear } from "d3-scale";
import { millisecondsInHour } from "date-fns/constants";
import { clamp, range, sumBy } from "es-toolkit";

/** Returns a flow in m³/s. `hour` counts from the start of the fake, and is negative before it. */
export type Hydrograph = (hour: number) => number;

const HOURS_PER_DAY = 24;
const STORM_PERIOD_HOURS = 60;
const CONTRIBUTING_STORM_COUNT = 8;

/** Returns a number from 0 to 1 that depends only on the arguments. */
function getPseudoRandom(seed: number, index: number): number {
  return Math.abs(Math.sin(seed * 78.233 + index * 12.9898) * 43758.5453) % 1;
}

/** Returns noise from -1 to 1 that varies continuously with `position`. */
function getNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const start = getPseudoRandom(seed, index);
  const end = getPseudoRandom(seed, index + 1);
  return 2 * (start + (end - start) * (position - index)) - 1;
}

/** A quick rise to about 1 at `age` 1, then a long recession as the ground drains. */
function getStormResponse(age: number): number {
  if (age <= 0) return 0;
  const runoff = (age * Math.exp(1 - age)) ** 3;
  return 0.75 * runoff + 0.4 * (1 - Math.exp(-(age ** 2))) * Math.exp(-age / 4);
}

export function getStationSeed(stationCode: string): number {
  return parseInt(stationCode, 36) % 9973;
}

/** A river that rain raises above `baseFlow`. A large river responds later and less. */
export function createRainHydrograph(seed: number, baseFlow: number): Hydrograph {
  const hoursToPeak = clamp(7 * baseFlow ** 0.2, 5, 20);
  const maxStormFactor = 40 / hoursToPeak;

  function getStormFactor(stormIndex: number, hour: number): number {
    const startHour = (stormIndex + getPseudoRandom(seed, stormIndex)) * STORM_PERIOD_HOURS;
    const strength = 0.05 + getPseudoRandom(seed + 1, stormIndex) ** 3;
    return maxStormFactor * strength * getStormResponse((hour - startHour) / hoursToPeak);
  }

  return (hour) => {
    const lastIndex = Math.floor(hour / STORM_PERIOD_HOURS);
    const stormIndexes = range(lastIndex + 1 - CONTRIBUTING_STORM_COUNT, lastIndex + 1);
    return baseFlow * (1 + sumBy(stormIndexes, (index) => getStormFactor(index, hour)));
  };
}

/** Rises from 0 to 1 as `progress` does, with no corner at either end. */
function getSmoothStep(progress: number): number {
  return (1 - Math.cos(Math.PI * clamp(progress, 0, 1))) / 2;
}

/** The flow that the release of `day` adds at `hour`, relative to the base flow. */
function getReleaseFactor(day: number, hour: number): number {
  const isIdleDay = day < -2 && getPseudoRandom(1, day) < 0.35;
  if (isIdleDay) return 0;
  const ageHours = hour - day * HOURS_PER_DAY - 8 * Math.abs(Math.sin(1.3 * day));
  const durationHours = 4 + 16 * Math.sin(0.6 * day) ** 2;
  const opening = getSmoothStep(ageHours / 1.8) - getSmoothStep((ageHours - durationHours) / 2.8);
  return opening * (0.7 + 1.4 * getPseudoRandom(4, day));
}

/** A river below a hydroelectric dam that releases on most days, and today at `releaseHour`. */
export function createDamHydrograph(baseFlow: number, releaseHour: number): Hydrograph {
  const getInflowFactor = createRainHydrograph(7, 1);
  return (hour) => {
    const damHour = hour - releaseHour;
    const day = Math.floor(damHour / HOURS_PER_DAY);
    const releaseFactor = getReleaseFactor(day - 1, damHour) + getReleaseFactor(day, damHour);
    const turbineLoad = 1 + 0.16 * getNoise(5, damHour / 1.5);
    return baseFlow * (Math.sqrt(getInflowFactor(hour / 4)) + releaseFactor * turbineLoad);
  };
}

/** Interpolates `dailyFlows`, of which the last falls on hour 0 and then persists. */
export function createDailyHydrograph(dailyFlows: number[]): Hydrograph {
  const hours = dailyFlows.map((_flow, index) => (index + 1 - dailyFlows.length) * HOURS_PER_DAY);
  return scaleLinear(hours, dailyFlows).clamp(true);
}

/** Returns the flow at a time as a gauge reports it: with noise, to three significant digits. */
export function createFlowGauge(
  hydrograph: Hydrograph,
  seed: number,
  originTime: number,
): (time: number) => number {
  return (time) => {
    const hour = (time - originTime) / millisecondsInHour;
    const noise = 0.012 * getNoise(seed + 2, hour / 3) + 0.004 * getNoise(seed + 3, hour * 3);
    return Number((hydrograph(hour) * (1 + noise)).toPrecision(3));
  };
}

/** A typical rating curve. */
export function convertFlowToHeight(flow: number): number {
  return 0.2 + 0.16 * Math.max(flow, 0) ** 0.4;
}
