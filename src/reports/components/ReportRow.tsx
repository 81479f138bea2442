import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/i18n/useFormatters";
import { EntryStatus } from "@/outbox/components/EntryStatus";
import { PhotoImage } from "@/photos/PhotoImage";
import { StateBadge } from "@/reports/components/StateBadge";
import type { ReportItem } from "@/reports/reportItem";
import { Touchable } from "@/ui/controls/Touchable";
import { useClockSelector } from "@/ui/hooks/useNow";
import { Text } from "@/ui/Text";

export function ReportRow({ report }: { report: ReportItem }): ReactNode {
  const { t } = useTranslation("reports");
  const { formatDayAndTime } = useFormatters();
  const timeText = useClockSelector((now) => formatDayAndTime(report.takenAt, now));
  return (
    <Touchable onPress={() => router.push(`/reports/${report.id}`)} style={styles.row}>
      <PhotoImage id={report.photoId} url={report.photoUrl} style={styles.photo} />
      <View style={styles.labels}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">{t(`types.${report.type}`)}</Text>
          <StateBadge report={report} />
        </View>
        <Text variant="secondary" color="textMuted">
          {timeText}
        </Text>
        {report.entry ? (
          <EntryStatus entry={report.entry} />
        ) : (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {report.serviceNames.join(", ") || t("recipient.none")}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, padding: 14 },
  photo: { width: 72, height: 72, borderRadius: 14 },
  labels: { flex: 1, gap: 2 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
});
