import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EntryStatus } from "@/outbox/components/EntryStatus";
import type { OutboxEntry } from "@/outbox/entry";
import { Touchable } from "@/ui/controls/Touchable";
import { IconTile } from "@/ui/Icon";
import { Text } from "@/ui/Text";

type Props = { title: string; subtitle?: string; entry: OutboxEntry | null; onPress(): void };

/** The pressable part of a list row and of the Map tab's card. */
export function ExitPointButton({ title, subtitle, entry, onPress }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <IconTile name="exit" color="success" />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
        {entry && <EntryStatus entry={entry} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: 1 },
  subtitle: { fontVariant: ["tabular-nums"] },
});
