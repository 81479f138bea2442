import { LEVEL_SCALES, stepValue } from "@/alerts/valueScale";
import { formatSettingValue } from "@/domain/alerts/conditionValue";
import { type AlertSettings, getWatchedQuantity } from "@/domain/alerts/rule";
import { alertSettingsSchema, DEFAULT_THRESHOLD_M3S } from "@/domain/alerts/settingsSchema";
import type { Language } from "@/domain/language";
import { getPrimaryQuantity, type LatestReading, type Quantity } from "@/domain/readings/reading";

/** Holds the fields of both kinds, numbers as typed, so that switching the kind loses nothing. */
export type AlertFormValues = Pick<AlertSettings, keyof AlertSettings> & {
  thresholdM3s: string;
  quantity: Quantity;
  levelValue: string;
};

/** Returns a round value a little above the latest reading: 20% for flow, 10 cm for height. */
export function suggestLevel(reading: LatestReading, quantity: Quantity): number {
  const value = reading[quantity]?.value ?? 1;
  return stepValue(LEVEL_SCALES[quantity], quantity === "flow" ? value * 1.2 : value + 0.1, 1);
}

/** A change alert, or a level alert on height where the station has no current flow. */
export function buildDefaultSettings(
  stationCode: string,
  reading: LatestReading,
  timeZone: string,
): AlertSettings {
  const condition =
    getPrimaryQuantity(reading) === "flow"
      ? ({ kind: "change", thresholdM3s: DEFAULT_THRESHOLD_M3S } as const)
      : ({
          kind: "level",
          quantity: "height",
          levelValue: suggestLevel(reading, "height"),
        } as const);
  return {
    ...condition,
    stationCode,
    enabled: true,
    direction: "both",
    quietStart: null,
    quietEnd: null,
    timeZone,
  };
}

export function buildFormValues(
  settings: AlertSettings,
  reading: LatestReading,
  language: Language,
): AlertFormValues {
  const quantity = getWatchedQuantity(settings);
  const threshold = settings.kind === "change" ? settings.thresholdM3s : DEFAULT_THRESHOLD_M3S;
  const level = settings.kind === "level" ? settings.levelValue : suggestLevel(reading, quantity);
  return {
    ...settings,
    quantity,
    thresholdM3s: formatSettingValue(threshold, "flow", language),
    levelValue: formatSettingValue(level, quantity, language),
  };
}

/** Throws a ValidationError if `values` does not satisfy `alertSettingsSchema`. */
export function parseFormValues(values: AlertFormValues): AlertSettings {
  return alertSettingsSchema.validateSync(values, { stripUnknown: true });
}
