import { type AlertCondition, getWatchedQuantity } from "@/domain/alerts/rule";
import { formatDecimal, QUANTITY_UNITS } from "@/domain/format/numbers";
import type { Language } from "@/domain/language";
import type { Quantity } from "@/domain/readings/reading";

/** Formats a threshold or a level without rounding away any digit that the user typed. */
export function formatSettingValue(value: number, quantity: Quantity, language: Language): string {
  const [, decimals = ""] = value.toFixed(3).replace(/0+$/, "").split(".");
  const minDecimalCount = { flow: value < 10 ? 1 : 0, height: 2 }[quantity];
  return formatDecimal(value, Math.max(decimals.length, minDecimalCount), language);
}

/** Returns the threshold or the level of `condition` with its unit: "0.2 m³/s". */
export function formatConditionValue(condition: AlertCondition, language: Language): string {
  const quantity = getWatchedQuantity(condition);
  const value = condition.kind === "level" ? condition.levelValue : condition.thresholdM3s;
  return `${formatSettingValue(value, quantity, language)}\u00a0${QUANTITY_UNITS[quantity]}`;
}
