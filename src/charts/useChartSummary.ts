import { useTranslation } from "react-i18next";

import type { ChartLayout } from "@/charts/chartLayout";
import type { Quantity } from "@/domain/readings/reading";
import { useFormatters } from "@/i18n/useFormatters";
import { useNow } from "@/ui/hooks/useNow";

/** Returns what a screen reader says in place of the chart. */
export function useChartSummary(layout: ChartLayout | null, quantity: Quantity): string {
  const { t } = useTranslation("stations");
  const { formatDayAndTime, formatValueWithUnit } = useFormatters();
  const now = useNow();
  if (!layout) return t("chart.empty");

  return t("chart.summary", {
    quantity: t(`quantity.${quantity}`),
    min: formatValueWithUnit(layout.minPoint.value, quantity),
    max: formatValueWithUnit(layout.maxPoint.value, quantity),
    maxTime: formatDayAndTime(layout.maxPoint.time, now),
    last: formatValueWithUnit(layout.lastPoint.value, quantity),
  });
}
