import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CloseButton } from "@/ui/layout/CloseButton";
import { Text } from "@/ui/Text";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

/** The content of a `formSheet` route: a title, a close button and scrolling `children`. */
export function SheetScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  // The keyboard expands the sheet to its largest detent. KeyboardAwareScrollView measures the
  // focused field before that, and would scroll it past the top edge.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SCREEN_PADDING;
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {title}
        </Text>
        <CloseButton />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingTop: 24, paddingHorizontal: SCREEN_PADDING },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
