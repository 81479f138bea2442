import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import type { Account, PremiumStatus } from "@/domain/account/account";
import { HISTORY_DURATIONS_MS, type HistoryRange } from "@/domain/readings/history";
import { AUTH_USER } from "@/test/support/app/fakeAuth";

export const AIN = {
  code: "V271201001",
  river: "L'Ain",
  name: "Pont-d'Ain",
  departmentCode: "01",
  lat: 46.047,
  lon: 5.337,
  active: true,
};
/** Reports only height. */
export const SAONE = {
  ...AIN,
  code: "U470001001",
  river: "La Saône",
  name: "Trévoux",
  lat: 45.94,
  lon: 4.773,
};
/** Its reading is 5 h old. */
export const SEINE = {
  ...AIN,
  code: "F490000104",
  river: "La Seine",
  name: "Alfortville",
  departmentCode: "94",
  lat: 48.78,
  lon: 2.418,
};

export function buildLatestPoint(value: number, ageMinutes: number, hourChange: number | null = 0) {
  // The extra half minute keeps the displayed age the same on each side of a clock tick.
  return { value, hourChange, time: Date.now() - (ageMinutes + 0.5) * millisecondsInMinute };
}

export function buildLatestReadings() {
  return {
    [AIN.code]: { flow: buildLatestPoint(41.8, 12, 12), height: buildLatestPoint(0.92, 12, 0.1) },
    [SAONE.code]: { height: buildLatestPoint(1.84, 32, -0.04) },
    [SEINE.code]: { flow: buildLatestPoint(349, 300, 20) },
  };
}

export function buildHistory(historyRange: HistoryRange) {
  const hourCount = HISTORY_DURATIONS_MS[historyRange] / millisecondsInHour;
  const times = range(hourCount).map(
    (index) => Date.now() - (hourCount - index - 0.5) * millisecondsInHour,
  );
  return {
    flow: times.map((time, index) => ({ time, value: 20 + (index % 24) })),
    height: times.map((time, index) => ({ time, value: 0.5 + (index % 24) / 100 })),
  };
}

export function buildAccount(status: PremiumStatus): Account {
  const now = Date.now();
  return {
    id: AUTH_USER.id,
    pseudonym: "Truite 4821",
    createdAt: now - 100 * millisecondsInDay,
    isPremium: status !== "free",
    premiumUntil: {
      free: null,
      premium: now + 30 * millisecondsInDay,
      lapsed: now - millisecondsInDay,
    }[status],
    visibleToOthers: false,
  };
}
