import type { ReactNode } from "react";
import { View } from "react-native";

import { LABEL_SIZE } from "@/map/labels";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { type ColorName, defineThemedStyles, FLOATING_SHADOW, useColors } from "@/ui/theme";

type Props = { icon: IconName; text: string; color: ColorName };

/** A pill just above a dot of a point layer, for a marker with `anchor: "bottom"`. */
export function PointLabel({ icon, text, color }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: colors[color] }]}>
      <Icon name={icon} size={15} color="onPrimary" />
      <Text
        variant="secondaryStrong"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  pill: {
    maxWidth: LABEL_SIZE.width,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    marginBottom: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
}));
