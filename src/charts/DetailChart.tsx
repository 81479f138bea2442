import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { ChartCursor } from "@/charts/ChartCursor";
import { ChartLabel, PointLabel } from "@/charts/ChartLabel";
import { buildChartLayout } from "@/charts/chartLayout";
import { ChartMessage } from "@/charts/ChartMessage";
import { SeriesPlot } from "@/charts/SeriesPlot";
import { buildTimeTicks, buildValueAxis, TIME_TICK_PATTERNS } from "@/charts/ticks";
import { useChartSummary } from "@/charts/useChartSummary";
import { useChartWidth } from "@/charts/useChartWidth";
import { HISTORY_DURATIONS_MS, type HistoryRange } from "@/domain/readings/history";
import { isReadingStale, type Quantity, type SeriesPoint } from "@/domain/readings/reading";
import { useFormatters } from "@/i18n/useFormatters";
import { useNow } from "@/ui/hooks/useNow";
import { useColors } from "@/ui/theme";

export const DETAIL_CHART_HEIGHT = 236;

const VALUE_AXIS_WIDTH = 52;
/** A time label nearer to the card's edge would be cut. */
const MIN_TIME_LABEL_X = 26;

type Props = { points: SeriesPoint[]; quantity: Quantity; range: HistoryRange };

/** A chart with axes and a cursor, over the whole of `range` up to now. */
export function DetailChart({ points, quantity, range }: Props): ReactNode {
  const { t } = useTranslation("stations");
  const colors = useColors();
  const { formatDate, formatDecimal } = useFormatters();
  const { width, onLayout } = useChartWidth();
  const endTime = useNow();
  const startTime = endTime - HISTORY_DURATIONS_MS[range];
  const bounds = { right: width - VALUE_AXIS_WIDTH, top: 26, bottom: DETAIL_CHART_HEIGHT - 34 };
  const dataLayout = buildChartLayout({ points, quantity, startTime, endTime }, bounds);
  const summary = useChartSummary(dataLayout, quantity);
  if (!dataLayout) return <ChartMessage height={DETAIL_CHART_HEIGHT} message={summary} />;

  const valueDomain = dataLayout.yScale.domain();
  const { ticks, decimalCount } = buildValueAxis(
    Math.min(...valueDomain),
    Math.max(...valueDomain),
  );
  const yScale = dataLayout.yScale.copy().domain([Math.min(...ticks), Math.max(...ticks)]);
  const layout = { ...dataLayout, yScale };
  const timeTicks = buildTimeTicks(range, layout.xScale.invert(MIN_TIME_LABEL_X), endTime);

  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`chart.period.${range}`)}. ${summary}`}
      onLayout={onLayout}
      style={styles.chart}
    >
      <Svg width="100%" height={DETAIL_CHART_HEIGHT}>
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={0}
            x2={bounds.right}
            y1={yScale(tick)}
            y2={yScale(tick)}
            stroke={colors.border}
          />
        ))}
        <SeriesPlot
          layout={layout}
          fillBottom={bounds.bottom}
          isStale={isReadingStale(layout.lastPoint.time, endTime)}
        />
      </Svg>
      {ticks.map((tick) => (
        <ChartLabel key={tick} centreX={width - VALUE_AXIS_WIDTH / 2 + 2} centreY={yScale(tick)}>
          {formatDecimal(tick, decimalCount)}
        </ChartLabel>
      ))}
      {timeTicks.map((time) => (
        <ChartLabel key={time} centreX={layout.xScale(time)} centreY={bounds.bottom + 15}>
          {formatDate(time, TIME_TICK_PATTERNS[range])}
        </ChartLabel>
      ))}
      <PointLabel layout={layout} point={layout.maxPoint} quantity={quantity} side="above" />
      <ChartCursor layout={layout} quantity={quantity} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: DETAIL_CHART_HEIGHT } });
