import type { CatchConditions } from "@/domain/catches/catch";
import { formatValueWithUnit } from "@/domain/format/numbers";
import type { Language } from "@/domain/language";

/** Returns the flow with its unit, or the height without a flow, or null without either. */
export function formatCatchReading(
  { flowM3s, heightM }: CatchConditions,
  language: Language,
): string | null {
  if (flowM3s !== null) return formatValueWithUnit(flowM3s, "flow", language);
  return heightM === null ? null : formatValueWithUnit(heightM, "height", language);
}
