import type { ReactNode } from "react";
import { View } from "react-native";

import type { Trend } from "@/domain/readings/trend";
import { Icon } from "@/ui/Icon";
import type { ColorName } from "@/ui/theme";

export const TREND_COLORS: Record<Trend, ColorName> = {
  rising: "rising",
  falling: "falling",
  steady: "textMuted",
};

const TREND_ANGLES: Record<Trend, string> = { rising: "-45deg", falling: "45deg", steady: "0deg" };

export function TrendArrow({ trend }: { trend: Trend }): ReactNode {
  return (
    <View style={{ transform: [{ rotate: TREND_ANGLES[trend] }] }}>
      <Icon name="arrow-forward" size={17} color={TREND_COLORS[trend]} />
    </View>
  );
}
