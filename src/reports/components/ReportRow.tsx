import { range } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/i18n/useFormatters";
import { EntryStatus } from "@/outbox/components/EntryStatus";
import { PhotoImage } from "@/photos/PhotoImage";
import { StateBadge } from "@/reports/components/StateBadge";
import type { ReportItem } from "@/reports/reportItem";
import { RowGroup } from "@/ui/content/Card";
import { Touchable } from "@/ui/controls/Touchable";
import { Skeleton, SkeletonBlock } from "@/ui/feedback/Skeleton";
import { useClockSelector } from "@/ui/hooks/useNow";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const PHOTO_SIZE = 76;

export function ReportRow({ report }: { report: ReportItem }): ReactNode {
  const { t } = useTranslation("reports");
  const { formatDayAndTime } = useFormatters();
  const timeText = useClockSelector((now) => formatDayAndTime(report.takenAt, now));
  return (
    <Touchable onPress={() => router.navigate(`/reports/${report.id}`)} style={styles.row}>
      <View style={styles.summary}>
        <PhotoImage id={report.photoId} url={report.photoUrl} style={styles.photo} />
        <View style={styles.labels}>
          <View>
            <Text variant="bodyStrong">{t(`types.${report.type}`)}</Text>
            <Text variant="secondary" color="textMuted">
              {timeText}
            </Text>
          </View>
          <StateBadge report={report} />
        </View>
        <Icon name="chevron-forward" size={20} color="textMuted" />
      </View>
      {report.entry ? (
        <EntryStatus entry={report.entry} />
      ) : (
        <View style={styles.recipient}>
          <Icon name="mail-outline" size={18} color="textMuted" />
          <Text variant="secondary" color="textMuted" style={styles.labels}>
            {report.serviceNames.join("\n") || t("recipient.none")}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function ReportRowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <RowGroup>
        {range(3).map((index) => (
          <View key={index} style={[styles.row, styles.summary]}>
            <SkeletonBlock width={PHOTO_SIZE} height={PHOTO_SIZE} />
            <View style={styles.labels}>
              <SkeletonBlock width="45%" height={18} />
              <SkeletonBlock width="65%" height={14} />
              <SkeletonBlock width="35%" height={24} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: 14 },
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: 14 },
  labels: { flex: 1, gap: 6 },
  recipient: { flexDirection: "row", gap: 6 },
});
