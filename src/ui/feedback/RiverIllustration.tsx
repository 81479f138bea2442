import { type ReactNode, useId } from "react";
import { View } from "react-native";
import { Circle, ClipPath, G, Path, Rect, Svg } from "react-native-svg";

import { Icon, type IconName } from "@/ui/Icon";
import { defineThemedStyles, useColors } from "@/ui/theme";

/** A river winding out of the hills, with `icon` on a disc in front. */
export function RiverIllustration({ icon }: { icon: IconName }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg width={136} height={136} viewBox="0 0 136 136">
        <ClipPath id={clipId}>
          <Circle cx={68} cy={68} r={68} />
        </ClipPath>
        <G clipPath={`url(#${clipId})`} fill={colors.primary}>
          <Rect width={136} height={136} fill={colors.controlBackground} />
          <Circle cx={94} cy={32} r={10} fill={colors.star} opacity={0.45} />
          <Path d="M0 62 30 34l22 20 12-9 26 21 20-14 26 20v64H0Z" opacity={0.16} />
          <Path d="M0 70c22-8 44-4 66 4 24-9 48-8 70 0v62H0Z" opacity={0.2} />
          <Path d="M66 74c-22 7 2 13-14 22s-30 16-26 40h58c-14-16 10-24 4-38-5-12-34-14-22-24Z" />
        </G>
      </Svg>
      <View style={styles.disc}>
        <Icon name={icon} size={26} color="primary" />
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  disc: {
    position: "absolute",
    right: -12,
    bottom: -4,
    width: 58,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 29,
    borderWidth: 4,
    borderColor: colors.screenBackground,
    backgroundColor: colors.cardBackground,
  },
}));
