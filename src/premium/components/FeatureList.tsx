import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const FEATURES = [
  { name: "alerts", icon: "notifications" },
  { name: "charts", icon: "analytics" },
  { name: "map", icon: "map" },
  { name: "catches", icon: "fish" },
  { name: "reports", icon: "warning" },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation("premium");
  return (
    <View style={styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <View accessible key={name} style={styles.feature}>
          <IconTile name={icon} />
          <View style={styles.labels}>
            <Text variant="bodyStrong">{t(`features.${name}.title`)}</Text>
            <Text variant="secondary" color="textMuted">
              {t(`features.${name}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  feature: { flexDirection: "row", alignItems: "center", gap: 12 },
  labels: { flex: 1 },
});
