import { bisector } from "d3-array";
import { clamp } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { ChartLayout } from "@/charts/chartLayout";
import type { Quantity, SeriesPoint } from "@/domain/readings/reading";
import { useFormatters } from "@/i18n/useFormatters";
import { Text } from "@/ui/Text";
import { defineThemedStyles } from "@/ui/theme";

const TOOLTIP_WIDTH = 148;
const DOT_SIZE = 14;

const timeBisector = bisector(({ time }: SeriesPoint) => time);

type Props = { layout: ChartLayout; quantity: Quantity };

/** Shows the reading under a horizontal drag. Holds the drag's state, so nothing else re-renders. */
export function ChartCursor({ layout, quantity }: Props): ReactNode {
  const [touchX, setTouchX] = useState<number | null>(null);
  const { points, xScale } = layout;
  const point =
    touchX === null ? undefined : points[timeBisector.center(points, xScale.invert(touchX))];

  const drag = Gesture.Pan()
    .withTestId("chart-drag")
    .runOnJS(true)
    // A vertical movement fails the gesture and scrolls the screen.
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(({ x }) => setTouchX(x))
    .onUpdate(({ x }) => setTouchX(x))
    .onFinalize(() => setTouchX(null));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {point && <CursorMarker layout={layout} quantity={quantity} point={point} />}
      </View>
    </GestureDetector>
  );
}

function CursorMarker({ layout, quantity, point }: Props & { point: SeriesPoint }): ReactNode {
  const styles = useStyles();
  const { formatDate, formatValueWithUnit } = useFormatters();
  const x = layout.xScale(point.time);
  const y = layout.yScale(point.value);
  // The tooltip sits beside the line, so that it never hides the dot.
  const tooltipLeft = x > layout.bounds.right / 2 ? x - TOOLTIP_WIDTH - 12 : x + 12;
  return (
    <>
      <View style={[styles.line, { left: x, height: layout.bounds.bottom }]} />
      <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]} />
      <View style={[styles.tooltip, { left: clamp(tooltipLeft, 4, layout.bounds.right) }]}>
        <Text variant="bodyStrong" color="screenBackground" allowFontScaling={false}>
          {formatValueWithUnit(point.value, quantity)}
        </Text>
        <Text variant="caption" color="screenBackground" allowFontScaling={false}>
          {formatDate(point.time, "EEE d MMM, HH:mm")}
        </Text>
      </View>
    </>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  line: { position: "absolute", width: 1, backgroundColor: colors.textMuted },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.cardBackground,
    backgroundColor: colors.text,
  },
  tooltip: {
    position: "absolute",
    top: 4,
    width: TOOLTIP_WIDTH,
    alignItems: "center",
    paddingVertical: 6,
    borderRadius: 12,
    backgroundColor: colors.text,
  },
}));
