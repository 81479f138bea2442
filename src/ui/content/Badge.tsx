import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { type ColorName, getTint, useColors } from "@/ui/theme";

type Props = {
  label: string;
  icon?: IconName;
  /** Shown in place of an icon. */
  leading?: ReactNode;
  color?: ColorName;
};

export function Badge({ label, icon, leading, color = "primary" }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon ? <Icon name={icon} size={15} color={color} /> : leading}
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
