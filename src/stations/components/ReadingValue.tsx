import type { ReactNode } from "react";

import { QUANTITY_UNITS } from "@/domain/format/numbers";
import { useFormatters } from "@/i18n/useFormatters";
import type { ReadingSummary } from "@/stations/readingSummary";
import { Measurement } from "@/ui/content/Measurement";

type Props = { summary: ReadingSummary; variant?: "mainValue" | "sheetTitle" };

/** The latest value with its unit, in grey once it is stale. */
export function ReadingValue({ summary: { point, quantity, isStale }, variant }: Props): ReactNode {
  const { formatValue } = useFormatters();
  return (
    <Measurement
      value={formatValue(point.value, quantity)}
      unit={QUANTITY_UNITS[quantity]}
      variant={variant}
      color={isStale ? "textMuted" : "text"}
    />
  );
}
