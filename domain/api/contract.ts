import type { AccountApi, DeletionApi } from "@/domain/account/api";
import type { AlertsApi } from "@/domain/alerts/api";
import type { CatchesApi } from "@/domain/catches/api";
import type { ExitPointsApi } from "@/domain/exitPoints/api";
import type { FavouritesApi } from "@/domain/favourites/api";
import type { NotificationsApi } from "@/domain/notifications/api";
import type { PhotosApi } from "@/domain/photos/api";
import type { PremiumApi } from "@/domain/premium/api";
import type { PresenceApi } from "@/domain/presence/api";
import type { ReadingsApi } from "@/domain/readings/api";
import type { LatestReadings } from "@/domain/readings/reading";
import type { ReportsApi } from "@/domain/reports/api";
import type { SosApi } from "@/domain/sos/api";
import type { Station } from "@/domain/stations/station";
import type { WeatherApi } from "@/domain/weather/api";

/** Every callable function, written as `name(input): output`. */
export type Api = AccountApi &
  AlertsApi &
  CatchesApi &
  DeletionApi &
  ExitPointsApi &
  FavouritesApi &
  NotificationsApi &
  PhotosApi &
  PremiumApi &
  PresenceApi &
  ReadingsApi &
  ReportsApi &
  SosApi &
  WeatherApi;

export type FunctionName = keyof Api;
export type FunctionInput<Name extends FunctionName> = Parameters<Api[Name]>[0];
export type FunctionOutput<Name extends FunctionName> = ReturnType<Api[Name]>;

/** Calls one function of the contract. Rejects with an `ApiError`. */
export type CallFunction = <Name extends FunctionName>(
  name: Name,
  input: FunctionInput<Name>,
) => Promise<FunctionOutput<Name>>;

/** The public, cacheable HTTPS functions, with the JSON body that each returns to a GET. */
export type Snapshots = {
  getStations: Station[];
  getLatestReadings: LatestReadings;
};
