import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SentDistressAlert } from "@/domain/sos/distressAlert";
import { useFormatters } from "@/i18n/useFormatters";
import { Card } from "@/ui/content/Card";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

type CounterProps = { count: number; label: string; color: ColorName };

function Counter({ count, label, color }: CounterProps): ReactNode {
  return (
    <View accessible aria-label={`${count} ${label}`} style={styles.counter}>
      <Text variant="screenTitle" color={color} style={styles.count}>
        {count}
      </Text>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

function useHapticOnIncrease(count: number): void {
  const previousCount = useRef(count);
  useEffect(() => {
    if (count > previousCount.current) void notificationAsync(NotificationFeedbackType.Success);
    previousCount.current = count;
  }, [count]);
}

type Props = { alert: SentDistressAlert; children: ReactNode };

export function SentAlertCard({ alert, children }: Props): ReactNode {
  const { t } = useTranslation("sos");
  const { formatTime } = useFormatters();
  const { notifiedCount, acknowledgedCount } = alert;
  const notifiedLabel = t("sent.notified", { count: notifiedCount });
  const acknowledgedLabel = t("sent.acknowledged", { count: acknowledgedCount });
  useAnnouncement(`${notifiedCount} ${notifiedLabel}, ${acknowledgedCount} ${acknowledgedLabel}`);
  useHapticOnIncrease(acknowledgedCount);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Icon name="radio-outline" color="rising" />
          <Text role="heading" variant="bodyStrong" style={styles.title}>
            {t("sent.title", { time: formatTime(alert.createdAt) })}
          </Text>
        </View>
        <Text variant="secondary" color="textMuted">
          {t("sent.endsAt", { time: formatTime(alert.expiresAt) })}
        </Text>
      </View>
      <View style={styles.counters}>
        <Counter count={notifiedCount} label={notifiedLabel} color="text" />
        <Counter
          count={acknowledgedCount}
          label={acknowledgedLabel}
          color={acknowledgedCount > 0 ? "success" : "textMuted"}
        />
      </View>
      {acknowledgedCount === 0 && <Text variant="secondary">{t("sent.noAnswer")}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  heading: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
  counters: { flexDirection: "row", gap: 12 },
  counter: { flexGrow: 1, flexShrink: 1 },
  count: { fontVariant: ["tabular-nums"] },
});
