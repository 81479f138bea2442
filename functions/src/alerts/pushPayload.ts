import { millisecondsInHour } from "date-fns/constants";

import { formatConditionValue } from "@/domain/alerts/conditionValue";
import type { AlertNotification } from "@/domain/alerts/event";
import { formatChange } from "@/domain/alerts/formatChange";
import { formatTimeOfDay } from "@/domain/alerts/quietHours";
import type { AlertCondition } from "@/domain/alerts/rule";
import type { Language } from "@/domain/language";
import type { PushPayload } from "@/domain/notifications/push";
import { formatStationLabel, type Station } from "@/domain/stations/station";
import type { User } from "@/functions/firestore/users";

const PUSH_LIFETIME_MS = millisecondsInHour;

const TEXTS = {
  fr: {
    change: { rise: "Débit en hausse", fall: "Débit en baisse" },
    flow: { rise: "Débit au-dessus de", fall: "Débit en dessous de" },
    height: { rise: "Hauteur au-dessus de", fall: "Hauteur en dessous de" },
    formatBody: (summary: string, change: string, time: string) =>
      `${summary}\u00a0: ${change}, mesure de ${time}.`,
  },
  en: {
    change: { rise: "Flow rising", fall: "Flow falling" },
    flow: { rise: "Flow above", fall: "Flow below" },
    height: { rise: "Height above", fall: "Height below" },
    formatBody: (summary: string, change: string, time: string) =>
      `${summary}: ${change}, measured at ${time}.`,
  },
};

function formatSummary(
  condition: AlertCondition,
  direction: "rise" | "fall",
  language: Language,
): string {
  if (condition.kind === "change") return TEXTS[language].change[direction];
  const level = formatConditionValue(condition, language);
  return `${TEXTS[language][condition.quantity][direction]} ${level}`;
}

export function buildAlertPayload(
  { event, fromValue, toValue, time }: AlertNotification,
  condition: AlertCondition,
  station: Pick<Station, "code" | "river" | "name">,
  { language, timeZone }: Pick<User, "language" | "timeZone">,
  now: number,
): PushPayload {
  return {
    title: formatStationLabel(station),
    body: TEXTS[language].formatBody(
      formatSummary(condition, toValue > fromValue ? "rise" : "fall", language),
      formatChange(fromValue, toValue, event.quantity, language),
      formatTimeOfDay(time, timeZone),
    ),
    channel: "flow",
    target: { type: "station", stationCode: station.code },
    collapseKey: `flow-${station.code}`,
    expiresAt: now + PUSH_LIFETIME_MS,
  };
}
