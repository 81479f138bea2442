import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { SCREEN_PADDING } from "@/ui/theme";

/** Replaces the map in a build without a Mapbox token. */
export function MapUnavailable(): ReactNode {
  const { t } = useTranslation("map");
  return (
    <View style={styles.content}>
      <IconTile name="map-outline" />
      <Text variant="bodyStrong" style={styles.text}>
        {t("unavailable.title")}
      </Text>
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {t("unavailable.message")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SCREEN_PADDING,
  },
  text: { maxWidth: 260, textAlign: "center" },
});
