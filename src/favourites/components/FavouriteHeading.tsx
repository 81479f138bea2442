import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Favourite } from "@/domain/favourites/favourite";
import { useFormatters } from "@/i18n/useFormatters";
import { ReadingValue } from "@/stations/components/ReadingValue";
import { TREND_COLORS, TrendArrow } from "@/stations/components/TrendArrow";
import { type ReadingSummary, summariseReading } from "@/stations/readingSummary";
import { useHasLargeText } from "@/ui/hooks/useHasLargeText";
import { Text } from "@/ui/Text";

type Props = { favourite: Favourite; now: number };

/** The station, with its latest value, trend and age. */
export function FavouriteHeading({ favourite: { station, latestReading }, now }: Props): ReactNode {
  const { formatAge } = useFormatters();
  const lineStyle = useHasLargeText() ? undefined : styles.line;
  const summary = summariseReading(latestReading, now);
  // With no-break spaces, the age moves to the next line as a whole.
  const age = summary && formatAge(summary.point.time, now);

  return (
    <View style={styles.heading}>
      <View style={lineStyle}>
        <Text variant="cardTitle" numberOfLines={1} style={styles.name}>
          {station.river}
        </Text>
        {summary && <ReadingValue summary={summary} variant="sheetTitle" />}
      </View>
      <View style={lineStyle}>
        <Text variant="secondary" color="textMuted" style={styles.name}>
          {compact([station.name, age]).join(" · ")}
        </Text>
        {summary && <TrendLabel summary={summary} />}
      </View>
    </View>
  );
}

function TrendLabel({ summary: { trend, isStale } }: { summary: ReadingSummary }): ReactNode {
  const { t } = useTranslation("stations");
  if (isStale) {
    return (
      <Text variant="secondaryStrong" color="textMuted" style={styles.stale}>
        {t("stale")}
      </Text>
    );
  }
  return (
    trend && (
      <View style={styles.trend}>
        <TrendArrow trend={trend} />
        <Text variant="secondaryStrong" color={TREND_COLORS[trend]}>
          {t(`trend.${trend}`)}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16, paddingTop: 12 },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  name: { flexShrink: 1 },
  stale: { flexShrink: 0 },
  trend: { flexDirection: "row", alignItems: "center", gap: 4 },
});
