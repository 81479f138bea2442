import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Position } from "@/domain/geo/position";
import type { ActiveDistressAlert } from "@/domain/sos/distressAlert";
import { useFormatters } from "@/i18n/useFormatters";
import { SosBadge } from "@/sos/components/SosBadge";
import { useReceivedAlerts } from "@/sos/hooks/useReceivedAlerts";
import { openDistressAlert } from "@/sos/openDistressAlert";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { useNow } from "@/ui/hooks/useNow";
import { CARD_RADIUS, FLOATING_SHADOW } from "@/ui/theme";

/** More rows would cover the map, on which every alert also has a marker. */
const MAX_ROW_COUNT = 2;

/** Lists the newest active alerts sent to the user, with their distance from `position`. */
export function DistressBanner({ position }: { position: Position | null }): ReactNode {
  const { t } = useTranslation("distress");
  const { formatAge, formatDirection } = useFormatters();
  const now = useNow();
  const { alerts } = useReceivedAlerts();
  if (alerts.length === 0) return null;

  function formatSubtitle(alert: ActiveDistressAlert): string {
    const direction = position && formatDirection(position, alert.position);
    return compact([direction, formatAge(alert.createdAt, now)]).join(" · ");
  }

  return (
    <View style={styles.banner}>
      <RowGroup>
        {alerts.slice(0, MAX_ROW_COUNT).map((alert) => (
          <Row
            key={alert.id}
            leading={<SosBadge />}
            title={t("needsHelp", { pseudonym: alert.senderPseudonym })}
            subtitle={formatSubtitle(alert)}
            onPress={() => openDistressAlert(alert.id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: CARD_RADIUS, boxShadow: FLOATING_SHADOW },
});
