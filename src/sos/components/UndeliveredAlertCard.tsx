import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { SendFailure } from "@/sos/sosState";
import { Card } from "@/ui/content/Card";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";

type Props = {
  status: "locating" | "sending" | "notSent" | "nobodyNearby" | "notNotified";
  failure?: SendFailure;
  children?: ReactNode;
};

/** Shows a state in which no user is known to have been alerted. */
export function UndeliveredAlertCard({ status, failure, children }: Props): ReactNode {
  const { t } = useTranslation("sos");
  const colors = useColors();
  const isInProgress = status === "locating" || status === "sending";
  const title = t(`status.${status}.title`);
  const message = t(`status.${status}.message`);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.heading}>
          {isInProgress ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="alert-circle" size={24} color="error" />
          )}
          <Text
            role="heading"
            variant="cardTitle"
            color={isInProgress ? "text" : "error"}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        <Text>{message}</Text>
        {failure && (
          <Text variant="secondary" color="textMuted">
            {t(`failure.${failure}`)}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
