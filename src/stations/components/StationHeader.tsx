import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DEPARTMENT_NAMES } from "@/domain/geo/departments";
import type { LatestReading } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import { useFormatters } from "@/i18n/useFormatters";
import { ReadingValue } from "@/stations/components/ReadingValue";
import { TREND_COLORS, TrendArrow } from "@/stations/components/TrendArrow";
import { type ReadingSummary, summariseReading } from "@/stations/readingSummary";
import { Badge } from "@/ui/content/Badge";
import { useNow } from "@/ui/hooks/useNow";
import { Text } from "@/ui/Text";

type Props = { station: Station; reading: LatestReading };

export function StationHeader({
  station: { river, name, departmentCode },
  reading,
}: Props): ReactNode {
  const { t } = useTranslation("stations");
  const { formatAge, formatDayAndTime, formatTime } = useFormatters();
  const now = useNow();
  const summary = summariseReading(reading, now);
  const departmentName = departmentCode && DEPARTMENT_NAMES[departmentCode];

  function formatReadingTime({ point: { time }, isStale }: ReadingSummary): string {
    const age = formatAge(time, now);
    return isStale
      ? t("lastValue", { time: formatDayAndTime(time, now), age })
      : t("readingTime", { time: formatTime(time), age });
  }

  return (
    <View>
      <Text role="heading" variant="sheetTitle">
        {river}
      </Text>
      <Text variant="secondary" color="textMuted" style={styles.subtitle}>
        {compact([name, departmentName && `${departmentName} (${departmentCode})`]).join(" · ")}
      </Text>
      {summary && <ReadingValue summary={summary} variant="mainValue" />}
      <View style={styles.status}>
        {!summary || summary.isStale ? (
          <Badge icon="time-outline" color="textMuted" label={t("noRecentReading")} />
        ) : (
          <TrendBadge summary={summary} />
        )}
        {summary && (
          <Text variant="secondary" color="textMuted">
            {formatReadingTime(summary)}
          </Text>
        )}
      </View>
    </View>
  );
}

function TrendBadge({
  summary: { point, quantity, trend },
}: {
  summary: ReadingSummary;
}): ReactNode {
  const { t } = useTranslation("stations");
  const { formatValue } = useFormatters();
  if (trend === null || point.hourChange === null) return null;

  const trendName = t(`trend.${trend}`);
  const change = (trend === "rising" ? "+" : "") + formatValue(point.hourChange, quantity);
  return (
    <Badge
      leading={<TrendArrow trend={trend} />}
      color={TREND_COLORS[trend]}
      label={trend === "steady" ? trendName : t("hourChange", { trend: trendName, change })}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { marginBottom: 8 },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 6 },
});
