import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/ui/Text";
import { CARD_GAP, MIN_TOUCH_SIZE, SCREEN_PADDING } from "@/ui/theme";

type Props = { title: string; actions?: ReactNode; children: ReactNode };

/** The frame of a tab: a large title, then `children`, which scroll on their own. */
export function TabScreen({ title, actions, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + SCREEN_PADDING }]}>
      <View style={styles.header}>
        <Text role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, overflow: "hidden" },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
