import type { Favourite } from "@/domain/favourites/favourite";
import type { Station } from "@/domain/stations/station";
import type { WeatherSnapshot } from "@/domain/weather/weather";
import {
  AIN,
  buildHistory,
  buildLatestReadings,
  SAONE,
  SEINE,
} from "@/test/support/app/sampleData";

/** Has never reported. */
export const ORB = { ...AIN, code: "Y251002001", river: "L'Orb", name: "Bédarieux" };

export const LYON_WEATHER: WeatherSnapshot = {
  lat: AIN.lat,
  lon: AIN.lon,
  time: 0,
  tempC: 17.2,
  pressureHpa: 1015.8,
  kind: "seasonal-average",
  sourceName: "Lyon",
};

export function buildFavourite(station: Station): Favourite {
  return {
    station,
    latestReading: buildLatestReadings()[station.code] ?? {},
    points: station === ORB ? [] : buildHistory("24h").flow,
    weather: LYON_WEATHER,
  };
}

/** Returns the handlers of a server that stores favourites and refuses no edit. */
export function createFavouriteHandlers(initialStations: Station[]) {
  let codes = initialStations.map(({ code }) => code);
  const findStation = (code) => [AIN, SAONE, SEINE, ORB].find((station) => station.code === code);
  return {
    listFavourites: () => codes.map(findStation).map(buildFavourite),
    addFavourite({ stationCode }) {
      codes = [...codes, stationCode];
    },
    removeFavourite({ stationCode }) {
      codes = codes.filter((code) => code !== stationCode);
    },
    reorderFavourites({ stationCodes }) {
      codes = stationCodes;
    },
  };
}
