import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/ui/content/Card";
import { Measurement } from "@/ui/content/Measurement";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

type Props = {
  icon: IconName;
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
  caption?: string;
};

export function StatTile({ icon, label, caption, ...measurement }: Props): ReactNode {
  return (
    <Card accessible style={styles.tile}>
      <View style={styles.heading}>
        <Icon name={icon} size={14} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </View>
      <Measurement {...measurement} />
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

/** Lays tiles side by side, and wraps them when the text is large. */
export function StatTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: "28%",
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: 4,
    gap: 4,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 4 },
});
