import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

import { SCREEN_PADDING } from "@/ui/theme";

/** Measures a chart's container. Until then, assumes a card that spans the screen. */
export function useChartWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
  const cardWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || cardWidth,
    onLayout: ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width),
  };
}
