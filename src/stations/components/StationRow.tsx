import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/i18n/useFormatters";
import { DepartmentTile } from "@/stations/components/DepartmentTile";
import { ReadingValue } from "@/stations/components/ReadingValue";
import { TrendArrow } from "@/stations/components/TrendArrow";
import type { StationListItem } from "@/stations/hooks/useStationListItems";
import { summariseReading } from "@/stations/readingSummary";
import { Touchable } from "@/ui/controls/Touchable";
import { useHasLargeText } from "@/ui/hooks/useHasLargeText";
import { useNow } from "@/ui/hooks/useNow";
import { Text } from "@/ui/Text";

export function StationRow({ station, reading, distanceMetres }: StationListItem): ReactNode {
  const { t } = useTranslation("stations");
  const { formatAge, formatDistance, formatValueWithUnit } = useFormatters();
  const lineStyle = useHasLargeText() ? undefined : styles.line;
  const now = useNow();
  const summary = summariseReading(reading, now);
  if (!summary) return null;

  const { point, quantity, isStale, trend } = summary;
  const qualifier = isStale ? t("stale") : quantity === "height" && t("quantity.height");
  const status = compact([qualifier, formatAge(point.time, now)]).join(" · ");
  const distance = distanceMetres !== undefined && formatDistance(distanceMetres);
  const subtitle = compact([distance, station.name]).join(" · ");
  const spokenValue = compact([
    formatValueWithUnit(point.value, quantity),
    trend && t(`trend.${trend}`),
  ]);

  return (
    <Touchable
      aria-label={[station.river, subtitle, ...spokenValue, status].join(", ")}
      onPress={() => router.navigate(`/station/${station.code}`)}
      style={styles.row}
    >
      <DepartmentTile code={station.departmentCode} />
      <View style={styles.lines}>
        <View style={lineStyle}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {station.river}
          </Text>
          <View style={styles.value}>
            {trend && <TrendArrow trend={trend} />}
            <ReadingValue summary={summary} />
          </View>
        </View>
        <View style={lineStyle}>
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.name}>
            {subtitle}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.status}>
            {status}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  lines: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  name: { flexShrink: 1 },
  status: { flexShrink: 0 },
  value: { flexDirection: "row", alignItems: "center", gap: 5 },
});
