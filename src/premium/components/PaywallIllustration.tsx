import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MiniChart } from "@/charts/MiniChart";
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from "@/ui/theme";

/** An invented hydrograph: floods that rise quickly and recede slowly. */
const FLOWS = [
  58, 66, 84, 88, 85, 70, 61, 57, 58, 64, 65, 63, 53, 47, 48, 42, 41, 37, 36, 44, 45, 62, 52, 45,
  41, 36, 35, 31, 32, 28, 27, 29, 37, 57, 49, 42, 43, 37, 34, 33, 29, 27, 30, 24, 22, 23, 20, 24,
  27, 45, 41, 42, 36, 32, 30, 31, 34, 56, 78, 83, 80, 82,
];

const POINTS = FLOWS.map((value, index) => ({ time: index, value }));

export function PaywallIllustration({ height }: { height: number }): ReactNode {
  return (
    <View aria-hidden style={styles.illustration}>
      <MiniChart
        points={POINTS}
        quantity="flow"
        startTime={0}
        endTime={FLOWS.length - 1}
        height={height}
      />
    </View>
  );
}

// The margin clears the close button.
const styles = StyleSheet.create({
  illustration: { marginRight: MIN_TOUCH_SIZE + SCREEN_PADDING },
});
