import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

type Props = { icon?: IconName; children: string };

/** A muted explanation under a card. */
export function Note({ icon = "information-circle-outline", children }: Props): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
