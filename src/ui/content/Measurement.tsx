import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

type Props = {
  value: string;
  unit?: string;
  variant?: "mainValue" | "sheetTitle" | "cardTitle";
  color?: ColorName;
};

/** A bold value in tabular numerals, followed by its muted unit. */
export function Measurement({ value, unit, variant = "cardTitle", color }: Props): ReactNode {
  const unitVariant = variant === "mainValue" ? "cardTitle" : "secondary";
  return (
    <Text variant={variant} color={color} style={styles.value}>
      {value}
      {unit !== undefined && (
        <Text variant={unitVariant} color="textMuted" style={styles.unit}>
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, fontWeight: "700", fontVariant: ["tabular-nums"] },
  // A nested line height would apply to the whole line on Android and clip the value.
  unit: { fontWeight: "400", letterSpacing: 0, lineHeight: undefined },
});
