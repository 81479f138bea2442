import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Icon, type IconName } from "@/ui/Icon";
import { type ColorName, useColors } from "@/ui/theme";

/** A pin whose tip is at its bottom edge, for a marker with `anchor: "bottom"`. */
export function PinMarker({ icon, color }: { icon: IconName; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Svg width={40} height={48} viewBox="0 0 40 48">
        <Path
          d="M20 46.5C13 39 2 31.5 2 20a18 18 0 0 1 36 0c0 11.5-11 19-18 26.5Z"
          fill={colors[color]}
          stroke={colors.markerOutline}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={color === "emergency" ? "onEmergency" : "onPrimary"} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: "absolute", top: 10, left: 10 } });
