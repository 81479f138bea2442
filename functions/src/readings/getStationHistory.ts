import { mapValues } from "es-toolkit";
import { string } from "yup";

import { downsampleSeries } from "@/domain/readings/downsample";
import {
  FREE_HISTORY_RANGE,
  HISTORY_DURATIONS_MS,
  HISTORY_RANGES,
  type StationHistory,
} from "@/domain/readings/history";
import { stationInputSchema } from "@/domain/stations/station";
import { type PublicContext, requirePremium } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { loadHistory } from "@/functions/readings/loadHistory";
import { requireStation } from "@/functions/stations/catalogue";

/** About two points per layout point of a phone's width. */
const MAX_CHART_POINT_COUNT = 600;

const inputSchema = stationInputSchema.shape({ range: string().required().oneOf(HISTORY_RANGES) });

export async function getStationHistory(
  context: PublicContext,
  input: unknown,
): Promise<StationHistory> {
  const { stationCode, range } = parseInput(inputSchema, input);
  if (range !== FREE_HISTORY_RANGE) requirePremium(context);
  await requireStation(stationCode);

  const { services, now } = context;
  const history = await loadHistory(services, stationCode, now - HISTORY_DURATIONS_MS[range], now);
  return mapValues(history, (points) => downsampleSeries(points, MAX_CHART_POINT_COUNT));
}
