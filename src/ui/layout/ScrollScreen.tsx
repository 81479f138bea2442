import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, defineThemedStyles, SCREEN_PADDING } from "@/ui/theme";

type Props = Pick<ScrollViewProps, "refreshControl" | "children"> & {
  title: string;
  headerAction?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
};

/** The frame of a screen under the native header. Keeps the focused field above the keyboard. */
export function ScrollScreen({ title, headerAction, footer, ...scrollProps }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaStyle = { paddingBottom: insets.bottom + SCREEN_PADDING };
  return (
    <>
      <Stack.Screen
        options={{ title, headerRight: headerAction ? () => headerAction : undefined }}
      />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * SCREEN_PADDING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && safeAreaStyle]}
        {...scrollProps}
      />
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, safeAreaStyle]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: CARD_GAP, padding: SCREEN_PADDING, paddingTop: 4 },
  footer: {
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: colors.screenBackground,
  },
}));
