import type { Language } from "@/domain/language";
import type { Quantity } from "@/domain/readings/reading";

export const QUANTITY_UNITS: Record<Quantity, string> = { flow: "m³/s", height: "m" };

const DECIMAL_SEPARATORS: Record<Language, string> = { fr: ",", en: "." };

/** Formats `value` with exactly `decimalCount` decimals and no digit grouping. */
export function formatDecimal(value: number, decimalCount: number, language: Language): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? "−" : "";
  return sign + digits.replace(".", DECIMAL_SEPARATORS[language]);
}

function getFlowDecimalCount(flow: number): number {
  const magnitude = Math.abs(Number(flow.toPrecision(3)));
  if (magnitude === 0 || magnitude >= 100) return 0;
  if (magnitude >= 10) return 1;
  return magnitude >= 1 ? 2 : 3;
}

/** Formats a flow to three significant digits (1 l/s at the finest), or a height to 1 cm. */
export function formatValue(value: number, quantity: Quantity, language: Language): string {
  return formatDecimal(value, quantity === "flow" ? getFlowDecimalCount(value) : 2, language);
}

export function formatValueWithUnit(value: number, quantity: Quantity, language: Language): string {
  return `${formatValue(value, quantity, language)}\u00a0${QUANTITY_UNITS[quantity]}`;
}
