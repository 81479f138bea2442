import { millisecondsInHour } from "date-fns/constants";

import type { AlertSettings } from "@/domain/alerts/rule";
import type { Language } from "@/domain/language";
import { buildAlertPayload } from "@/functions/alerts/pushPayload";
import {
  buildLevelSettings,
  buildPolls,
  buildSettings,
  getTimeAt,
  replayPolls,
} from "@/test/support/alerts";

const STATION = { code: "V271201001", river: "L'Ain", name: "Pont-d'Ain" };

function buildPayloads(
  settings: AlertSettings,
  values: number[],
  language: Language = "en",
  timeZone = "Europe/Paris",
) {
  return replayPolls(settings, buildPolls(values)).pushes.map((push) =>
    buildAlertPayload(push, settings, STATION, { language, timeZone }, push.sentAt),
  );
}

it("names the station, both values and the measurement time", () => {
  expect(buildPayloads(buildSettings(), [5, 5.25])).toEqual([
    {
      title: "L'Ain · Pont-d'Ain",
      body: "Flow rising: 5.00 → 5.25\u00a0m³/s, measured at 12:10.",
      channel: "flow",
      target: { type: "station", stationCode: "V271201001" },
      collapseKey: "flow-V271201001",
      expiresAt: getTimeAt(10) + millisecondsInHour,
    },
  ]);
});

it("writes in the user's language and time zone", () => {
  expect(buildPayloads(buildSettings(), [5, 4.5], "fr", "Indian/Reunion")).toMatchObject([
    { body: "Débit en baisse\u00a0: 5,00 → 4,50\u00a0m³/s, mesure de 14:10." },
  ]);
});

it("names the level that the river crossed", () => {
  const settings = buildLevelSettings({ quantity: "height", levelValue: 1.2 });

  expect(buildPayloads(settings, [1.1, 1.3])).toMatchObject([
    { body: "Height above 1.20\u00a0m: 1.10 → 1.30\u00a0m, measured at 12:10." },
  ]);
});
