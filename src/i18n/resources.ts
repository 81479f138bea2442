import { mapValues } from "es-toolkit";

import * as account from "@/i18n/messages/account";
import * as alerts from "@/i18n/messages/alerts";
import * as catches from "@/i18n/messages/catches";
import * as common from "@/i18n/messages/common";
import * as distress from "@/i18n/messages/distress";
import * as errors from "@/i18n/messages/errors";
import * as exitPoints from "@/i18n/messages/exitPoints";
import * as favourites from "@/i18n/messages/favourites";
import * as legal from "@/i18n/messages/legal";
import * as map from "@/i18n/messages/map";
import * as outbox from "@/i18n/messages/outbox";
import * as photos from "@/i18n/messages/photos";
import * as premium from "@/i18n/messages/premium";
import * as presence from "@/i18n/messages/presence";
import * as reports from "@/i18n/messages/reports";
import * as settings from "@/i18n/messages/settings";
import * as sos from "@/i18n/messages/sos";
import * as stations from "@/i18n/messages/stations";
import * as weather from "@/i18n/messages/weather";

const NAMESPACES = {
  account,
  alerts,
  catches,
  common,
  distress,
  errors,
  exitPoints,
  favourites,
  legal,
  map,
  outbox,
  photos,
  premium,
  presence,
  reports,
  settings,
  sos,
  stations,
  weather,
};

export type Messages = { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]["en"] };

// `mapValues` types every value as the union of all namespaces.
export const resources = {
  fr: mapValues(NAMESPACES, ({ fr }) => fr) as Messages,
  en: mapValues(NAMESPACES, ({ en }) => en) as Messages,
};
