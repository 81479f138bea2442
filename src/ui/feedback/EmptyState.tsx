import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { type Action, Button } from "@/ui/controls/Button";
import { RiverIllustration } from "@/ui/feedback/RiverIllustration";
import type { IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

type Props = { icon: IconName; title: string; message: string; action?: Action };

/** Fills the space of missing content: an illustration, one sentence and one action. */
export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <RiverIllustration icon={icon} />
      <Text role="heading" variant="cardTitle" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.button} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingTop: 16,
    // Clears a floating button.
    paddingBottom: 88,
  },
  text: { maxWidth: 300, textAlign: "center" },
  title: { marginTop: 12 },
  button: { minWidth: 200, marginTop: 12 },
});
