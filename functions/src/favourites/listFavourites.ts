import type { Favourite } from "@/domain/favourites/favourite";
import { downsampleSeries } from "@/domain/readings/downsample";
import { HISTORY_DURATIONS_MS } from "@/domain/readings/history";
import { getPrimaryQuantity, type LatestReading } from "@/domain/readings/reading";
import { hasPremium, type UserContext } from "@/functions/api/context";
import { enforceUserRateLimit } from "@/functions/api/rateLimit";
import { FAVOURITES_RATE_LIMIT } from "@/functions/favourites/rateLimit";
import { getOrderedFavouritesQuery } from "@/functions/favourites/store";
import { readHistory } from "@/functions/readings/historyStore";
import { readSnapshot } from "@/functions/snapshots/snapshotStore";
import { requireStation } from "@/functions/stations/catalogue";
import { findWeather } from "@/functions/weather/findWeather";

const MAX_CHART_POINT_COUNT = 98;

async function loadFavourite(
  context: UserContext,
  stationCode: string,
  latestReading: LatestReading,
): Promise<Favourite> {
  const { services, now } = context;
  const [station, history] = await Promise.all([
    requireStation(stationCode),
    readHistory(stationCode, now - HISTORY_DURATIONS_MS["24h"], now),
  ]);
  return {
    station,
    latestReading,
    points: downsampleSeries(history[getPrimaryQuantity(latestReading)], MAX_CHART_POINT_COUNT),
    weather: hasPremium(context) ? await findWeather(services, station, now) : null,
  };
}

export async function listFavourites(context: UserContext): Promise<Favourite[]> {
  await enforceUserRateLimit(context, FAVOURITES_RATE_LIMIT);
  const [{ docs }, latestReadings] = await Promise.all([
    getOrderedFavouritesQuery(context.user.id).get(),
    readSnapshot("latestReadings"),
  ]);
  return Promise.all(docs.map(({ id }) => loadFavourite(context, id, latestReadings?.[id] ?? {})));
}
