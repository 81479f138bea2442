import type { ReactNode } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";

import { PointLabel } from "@/charts/ChartLabel";
import { buildChartLayout, type ChartSeries } from "@/charts/chartLayout";
import { ChartMessage } from "@/charts/ChartMessage";
import { SeriesPlot } from "@/charts/SeriesPlot";
import { useChartSummary } from "@/charts/useChartSummary";
import { useChartWidth } from "@/charts/useChartWidth";
import type { SeriesPoint } from "@/domain/readings/reading";

type Props = ChartSeries & {
  height: number;
  isStale?: boolean;
  /** Labels the maximum and the minimum. */
  hasLabels?: boolean;
  markers?: SeriesPoint[];
};

/** A chart without axes, drawn to the edges of its card. */
export function MiniChart({
  height,
  isStale = false,
  hasLabels = false,
  markers,
  ...series
}: Props): ReactNode {
  const { width, onLayout } = useChartWidth();
  const layout = buildChartLayout(series, {
    right: width - 16,
    top: hasLabels ? 22 : 10,
    bottom: height - 14,
  });
  const summary = useChartSummary(layout, series.quantity);
  if (!layout) return <ChartMessage height={height} message={summary} />;

  const labelProps = { layout, quantity: series.quantity };
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      <Svg width="100%" height={height}>
        <SeriesPlot layout={layout} fillBottom={height} isStale={isStale} markers={markers} />
      </Svg>
      {hasLabels && layout.maxPoint !== layout.minPoint && (
        <>
          <PointLabel {...labelProps} point={layout.maxPoint} side="above" />
          <PointLabel {...labelProps} point={layout.minPoint} side="below" />
        </>
      )}
    </View>
  );
}
