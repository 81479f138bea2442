import { getDelta } from "@/domain/alerts/condition";
import { formatDecimal, formatValue, QUANTITY_UNITS } from "@/domain/format/numbers";
import type { Language } from "@/domain/language";
import type { Quantity } from "@/domain/readings/reading";

/** Returns "5.00 → 5.25 m³/s", with more decimals where the usual ones would give "312 → 312". */
export function formatChange(
  fromValue: number,
  toValue: number,
  quantity: Quantity,
  language: Language,
): string {
  let fromText = formatValue(fromValue, quantity, language);
  let toText = formatValue(toValue, quantity, language);
  if (fromText === toText) {
    const decimalCount = Math.abs(getDelta(fromValue, toValue)) >= 0.1 ? 1 : 3;
    fromText = formatDecimal(fromValue, decimalCount, language);
    toText = formatDecimal(toValue, decimalCount, language);
  }
  return `${fromText} → ${toText}\u00a0${QUANTITY_UNITS[quantity]}`;
}
