import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, getTint, useColors } from "@/ui/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName };

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = "text" }: Props & { size?: number }): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

export function IconTile({ name, color = "primary" }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(colors[color]) }]}>
      <Icon name={name} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, borderRadius: 12, alignItems: "center", justifyContent: "center" },
});
