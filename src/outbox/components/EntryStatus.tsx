import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OutboxEntry } from "@/outbox/entry";
import { useEntryStatus } from "@/outbox/hooks/useEntryStatus";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

/** One line that marks a queued record in a list. `EntryNotice` has the reason and the actions. */
export function EntryStatus({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation("outbox");
  const status = useEntryStatus(entry);
  const color = status === "refused" ? "error" : "textMuted";
  return (
    <View style={styles.line}>
      <Icon
        name={status === "refused" ? "alert-circle" : "cloud-upload-outline"}
        size={15}
        color={color}
      />
      <Text variant="caption" color={color} style={styles.text}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 4 },
  text: { flexShrink: 1 },
});
