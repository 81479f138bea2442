import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAlertStatus } from "@/alerts/hooks/useAlertStatus";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const STATUS_APPEARANCES = {
  on: { icon: "notifications", color: "textMuted" },
  waiting: { icon: "hourglass-outline", color: "textMuted" },
  paused: { icon: "pause-circle", color: "rising" },
  blocked: { icon: "notifications-off", color: "rising" },
} as const;

/** Says on a favourite's card whether its alert can fire. Renders nothing if it has none on. */
export function AlertStatusLabel({ stationCode }: { stationCode: string }): ReactNode {
  const { t } = useTranslation("alerts");
  const status = useAlertStatus(stationCode);
  if (status === null || status === "off") return null;

  const { icon, color } = STATUS_APPEARANCES[status];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 4 },
  text: { flexShrink: 1 },
});
