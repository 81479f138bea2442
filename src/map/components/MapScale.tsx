import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getScale } from "@/map/scale";
import type { MapCamera } from "@/services/map/MapViewProps";
import { Text } from "@/ui/Text";
import { defineThemedStyles } from "@/ui/theme";

/** Larger text would overlap Mapbox's logo. */
const MAX_FONT_SCALE = 1.2;

export function MapScale({ camera }: { camera: MapCamera }): ReactNode {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const { distanceMetres, width } = getScale(camera);
  const distance =
    distanceMetres < 1000 ? `${distanceMetres}\u00a0m` : `${distanceMetres / 1000}\u00a0km`;
  return (
    <View accessible aria-label={t("scale", { distance })} style={styles.container}>
      <View>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.distance}>
          {distance}
        </Text>
        <View style={[styles.bar, { width }]} />
      </View>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        © IGN
      </Text>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 8,
    paddingTop: 2,
    paddingBottom: 4,
    borderRadius: 10,
    backgroundColor: `${colors.cardBackground}E6`,
  },
  distance: { marginBottom: -3, textAlign: "center", fontVariant: ["tabular-nums"] },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
