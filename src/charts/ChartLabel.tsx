import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ChartLayout } from "@/charts/chartLayout";
import type { Quantity, SeriesPoint } from "@/domain/readings/reading";
import { useFormatters } from "@/i18n/useFormatters";
import { Text } from "@/ui/Text";

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 18;
const EDGE_MARGIN = 28;

type Props = { centreX: number; centreY: number; isBold?: boolean; children: string };

/** Text over a chart. It keeps its size, because the chart's spoken summary holds the same facts. */
export function ChartLabel({ centreX, centreY, isBold = false, children }: Props): ReactNode {
  const position = { left: centreX - LABEL_WIDTH / 2, top: centreY - LABEL_HEIGHT / 2 };
  return (
    <Text
      variant="caption"
      color="textMuted"
      allowFontScaling={false}
      style={[styles.label, isBold && styles.bold, position]}
    >
      {children}
    </Text>
  );
}

type PointLabelProps = {
  layout: ChartLayout;
  point: SeriesPoint;
  quantity: Quantity;
  side: "above" | "below";
};

export function PointLabel({ layout, point, quantity, side }: PointLabelProps): ReactNode {
  const { formatValue } = useFormatters();
  return (
    <ChartLabel
      isBold
      centreX={clamp(layout.xScale(point.time), EDGE_MARGIN, layout.bounds.right - EDGE_MARGIN)}
      centreY={layout.yScale(point.value) + (side === "above" ? -13 : 13)}
    >
      {formatValue(point.value, quantity)}
    </ChartLabel>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    width: LABEL_WIDTH,
    textAlign: "center",
    fontVariant: ["tabular-nums"],
    pointerEvents: "none",
  },
  bold: { fontWeight: "600" },
});
