import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AlertEvent, HoldReason } from "@/domain/alerts/event";
import { formatChange } from "@/domain/alerts/formatChange";
import { formatStationLabel } from "@/domain/stations/station";
import { useLanguage } from "@/i18n/language";
import { useFormatters } from "@/i18n/useFormatters";
import { TREND_COLORS, TrendArrow } from "@/stations/components/TrendArrow";
import { useStation } from "@/stations/hooks/useStations";
import { useClockSelector } from "@/ui/hooks/useNow";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

function getDeliveryOutcome({
  delivered,
  holdReason,
}: AlertEvent): HoldReason | "sent" | "sentLater" | "unconfirmed" {
  if (delivered) return holdReason ? "sentLater" : "sent";
  return holdReason ?? "unconfirmed";
}

export function EventRow({ event }: { event: AlertEvent }): ReactNode {
  const { t } = useTranslation("alerts");
  const language = useLanguage();
  const { formatDayAndTime } = useFormatters();
  const station = useStation(event.stationCode);
  const timeText = useClockSelector((now) => formatDayAndTime(event.time, now));
  const trend = event.delta > 0 ? "rising" : "falling";

  return (
    <View accessible style={styles.event}>
      <Text variant="bodyStrong">{station ? formatStationLabel(station) : event.stationCode}</Text>
      <View style={styles.measurement}>
        <View style={styles.iconLine}>
          <TrendArrow trend={trend} />
          <Text variant="secondaryStrong" color={TREND_COLORS[trend]} style={styles.text}>
            {formatChange(event.fromFlow, event.toFlow, event.quantity, language)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {timeText}
        </Text>
      </View>
      <View style={styles.iconLine}>
        <Icon
          name={event.delivered ? "checkmark-circle" : "notifications-off-outline"}
          size={17}
          color={event.delivered ? "success" : "textMuted"}
        />
        <Text variant="secondary" color="textMuted" style={styles.text}>
          {t(`delivery.${getDeliveryOutcome(event)}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { gap: 3, paddingHorizontal: 16, paddingVertical: 12 },
  measurement: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  iconLine: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
