import { area, line } from "d3-shape";
import { type ReactNode, useId } from "react";
import { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import type { ChartLayout } from "@/charts/chartLayout";
import type { SeriesPoint } from "@/domain/readings/reading";
import { useColors } from "@/ui/theme";

type Props = {
  layout: ChartLayout;
  /** The y coordinate at which the fill has faded out. */
  fillBottom: number;
  isStale: boolean;
  markers?: SeriesPoint[];
};

/** The SVG elements of a series: the line, its fading fill, markers and the last reading's dot. */
export function SeriesPlot({ layout, fillBottom, isStale, markers = [] }: Props): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const color = isStale ? colors.textMuted : colors.primary;
  const getX = ({ time }: SeriesPoint): number => layout.xScale(time);
  const getY = ({ value }: SeriesPoint): number => layout.yScale(value);
  const buildLinePath = line(getX, getY);
  const buildAreaPath = area(getX, fillBottom, getY);
  const lastCentre = { cx: getX(layout.lastPoint), cy: getY(layout.lastPoint) };
  const dotOutline = { stroke: colors.cardBackground, strokeWidth: 2 };

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.34} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={layout.segments.map(buildAreaPath).join("")} fill={`url(#${gradientId})`} />
      <Path
        d={layout.segments.map(buildLinePath).join("")}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...lastCentre} r={10} fill={color} opacity={0.2} />
      <Circle {...lastCentre} {...dotOutline} r={5.5} fill={color} />
      {markers.map((point) => (
        <Circle
          key={point.time}
          {...dotOutline}
          cx={getX(point)}
          cy={getY(point)}
          r={4.5}
          fill={colors.rising}
        />
      ))}
    </>
  );
}
