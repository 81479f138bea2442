import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, defineThemedStyles, FLOATING_SHADOW, useColors } from "@/ui/theme";

export function DotMarker({ color, size }: { color: ColorName; size: number }): ReactNode {
  const backgroundColor = useColors()[color];
  return <View style={[useStyles().dot, { width: size, height: size, backgroundColor }]} />;
}

const useStyles = defineThemedStyles((colors) => ({
  dot: {
    borderRadius: "50%",
    borderWidth: 3,
    borderColor: colors.markerOutline,
    boxShadow: FLOATING_SHADOW,
  },
}));
