import { createFakePhonePush } from "@/dev/fakes/fakePhonePush";
import type { PremiumStatus } from "@/domain/account/account";
import type { AlertSettings } from "@/domain/alerts/rule";
import type { PermissionStatus } from "@/services/permission";
import { getTimeAt } from "@/test/support/alerts";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, buildLatestReadings, SEINE } from "@/test/support/app/sampleData";
import type { Handlers } from "@/test/support/app/stubBackend";

type Options = {
  status?: PremiumStatus;
  /** Their stations are the user's favourites. */
  rules?: AlertSettings[];
  permission?: PermissionStatus;
  handlers?: Handlers;
};

/** Two rises and one fall, an hour apart. */
const PREVIEW_POINTS = [10, 11, 12, 10].map((value, index) => ({
  time: getTimeAt(index * 60),
  value,
}));

function buildFavourite({ stationCode }: AlertSettings) {
  const station = [AIN, SEINE].find(({ code }) => code === stationCode);
  return { station, latestReading: buildLatestReadings()[stationCode], points: [], weather: null };
}

export function renderAlerts(path: string, options: Options = {}) {
  const { status = "premium", rules = [], permission = "granted" } = options;
  const push = createFakePhonePush("test-device-token");
  push.setPermission(permission);
  return renderApp({
    path,
    status,
    services: { push },
    handlers: {
      listAlertRules: () => rules,
      listFavourites: () => rules.map(buildFavourite),
      saveAlertRule: (settings) => settings,
      getAlertPreviewHistory: () => ({
        startTime: getTimeAt(0),
        endTime: getTimeAt(240),
        series: { flow: PREVIEW_POINTS, height: [] },
      }),
      ...options.handlers,
    },
  });
}
