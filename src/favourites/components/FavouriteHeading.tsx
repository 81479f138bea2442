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

/** The station, with its latest value, trend and age. A long name is cut; the age never is. */
export function FavouriteHeading({ favourite: { station, latestReading }, now }: Props): ReactNode {
  const { formatAge } = useFormatters();
  const lineStyle = useHasLargeText() ? undefined : styles.line;
  const summary = summariseReading(latestReading, now);

  return (
    <View style={styles.heading}>
      <View style={lineStyle}>
        <Text variant="cardTitle" numberOfLines={1} style={styles.name}>
          {station.river}
        </Text>
        {summary && <ReadingValue summary={summary} variant="sheetTitle" />}
      </View>
      <View style={lineStyle}>
        <View style={styles.subtitle}>
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.name}>
            {station.name}
          </Text>
          {summary && (
            <Text
              variant="secondary"
              color="textMuted"
              style={styles.details}
            >{`\u00a0· ${formatAge(summary.point.time, now)}`}</Text>
          )}
        </View>
        {summary && <TrendLabel summary={summary} />}
      </View>
    </View>
  );
}

function TrendLabel({ summary: { trend, isStale } }: { summary: ReadingSummary }): ReactNode {
  const { t } = useTranslation("stations");
  if (isStale) {
    return (
      <Text variant="secondaryStrong" color="textMuted" style={styles.details}>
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
  subtitle: { flexShrink: 1, flexDirection: "row" },
  name: { flexShrink: 1 },
  details: { flexShrink: 0 },
  trend: { flexDirection: "row", alignItems: "center", gap: 4 },
});
