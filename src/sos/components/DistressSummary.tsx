import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isPositionApproximate } from "@/domain/geo/accuracy";
import { getCompassPoint, getDistanceMetres } from "@/domain/geo/position";
import type { ActiveDistressAlert } from "@/domain/sos/distressAlert";
import { useFormatters } from "@/i18n/useFormatters";
import type { Fix } from "@/location/fix";
import { SosBadge } from "@/sos/components/SosBadge";
import { Badge } from "@/ui/content/Badge";
import { Card } from "@/ui/content/Card";
import { Measurement } from "@/ui/content/Measurement";
import { Note } from "@/ui/content/Note";
import { useNow } from "@/ui/hooks/useNow";
import { Text } from "@/ui/Text";

type Props = { alert: ActiveDistressAlert; fix: Fix | null | undefined };

/** Shows the sender, the alert's age, and its distance and bearing from the user's `fix`. */
export function DistressSummary({ alert, fix }: Props): ReactNode {
  const { t } = useTranslation("distress");
  const { formatAge, formatDistance, formatTime } = useFormatters();
  const now = useNow();
  const { position, message, createdAt, acknowledgedCount } = alert;
  const isApproximate = isPositionApproximate(position) || (fix && isPositionApproximate(fix));

  return (
    <Card>
      <View style={styles.header}>
        <SosBadge />
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle">
            {t("needsHelp", { pseudonym: alert.senderPseudonym })}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("sentAt", { time: formatTime(createdAt), age: formatAge(createdAt, now) })}
          </Text>
        </View>
      </View>
      {fix && (
        <Measurement
          variant="sheetTitle"
          value={formatDistance(getDistanceMetres(fix, position))}
          unit={t(`directions.${getCompassPoint(fix, position)}`)}
        />
      )}
      {fix === null && <Note icon="location-outline">{t("noDistance")}</Note>}
      {isApproximate && <Note icon="locate-outline">{t("approximateDistance")}</Note>}
      {message !== null && <Text>{t("message", { message })}</Text>}
      {acknowledgedCount > 0 && (
        <Badge icon="walk" color="success" label={t("helpers", { count: acknowledgedCount })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
