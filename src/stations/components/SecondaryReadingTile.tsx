import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QUANTITY_UNITS } from "@/domain/format/numbers";
import { getPrimaryQuantity, isReadingStale, type LatestReading } from "@/domain/readings/reading";
import { useFormatters } from "@/i18n/useFormatters";
import { StatTile } from "@/ui/content/StatTile";
import { useNow } from "@/ui/hooks/useNow";

/** Shows the quantity that the header does not, with its own age if the two times differ. */
export function SecondaryReadingTile({ reading }: { reading: LatestReading }): ReactNode {
  const { t } = useTranslation("stations");
  const { formatAge, formatValue } = useFormatters();
  const now = useNow();
  const quantity = getPrimaryQuantity(reading) === "flow" ? "height" : "flow";
  const point = reading[quantity];
  if (!point) return null;

  return (
    <StatTile
      icon={quantity === "height" ? "resize-outline" : "water-outline"}
      label={t(`quantity.${quantity}`)}
      value={formatValue(point.value, quantity)}
      unit={QUANTITY_UNITS[quantity]}
      color={isReadingStale(point.time, now) ? "textMuted" : "text"}
      caption={reading.flow?.time === reading.height?.time ? undefined : formatAge(point.time, now)}
    />
  );
}
