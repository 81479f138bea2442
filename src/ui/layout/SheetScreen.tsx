import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CloseButton } from "@/ui/layout/CloseButton";
import { Text } from "@/ui/Text";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

/** Leaves room for the button under the focused field. */
const KEYBOARD_OFFSET = 120;

/** The content of a `formSheet` route: a title, a close button and scrolling `children`. */
export function SheetScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      nestedScrollEnabled
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {title}
        </Text>
        <CloseButton />
      </View>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingTop: 24, paddingHorizontal: SCREEN_PADDING },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
