import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Action, Button } from "@/ui/controls/Button";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

type Props = { height: number; message: string; icon?: IconName; action?: Action };

/** Occupies the space of a chart that cannot be drawn. */
export function ChartMessage({
  height,
  message,
  icon = "analytics-outline",
  action,
}: Props): ReactNode {
  return (
    <View style={[styles.container, { minHeight: height }]}>
      <Icon name={icon} size={28} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", gap: 4, paddingHorizontal: 24 },
  message: { textAlign: "center" },
});
