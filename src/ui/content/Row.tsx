import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/ui/controls/Touchable";
import { Icon, type IconName, IconTile } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown at the start, in place of an icon. */
  leading?: ReactNode;
  titleColor?: ColorName;
  /** Shown at the end. A row with `onPress` shows a chevron by default; null hides it. */
  accessory?: ReactNode;
  onPress?(): void;
};

export function Row({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  titleColor,
  accessory,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <IconTile name={icon} color={iconColor} /> : leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {accessory === undefined && <Icon name="chevron-forward" size={20} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  labels: { flex: 1, gap: 1 },
});
