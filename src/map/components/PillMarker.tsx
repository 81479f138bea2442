import type { ReactNode } from "react";
import { View } from "react-native";

import { LABEL_SIZE } from "@/map/labels";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { type ColorName, defineThemedStyles, FLOATING_SHADOW, useColors } from "@/ui/theme";

type Props = { icon: IconName; text: string; color: ColorName };

export function PillMarker({ icon, text, color }: Props): ReactNode {
  const styles = useStyles();
  const foreground = color === "emergency" ? "onEmergency" : "onPrimary";
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[color] }]}>
      <Icon name={icon} size={15} color={foreground} />
      <Text
        variant="secondaryStrong"
        color={foreground}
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
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
}));
