import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IgnMap, type IgnMapProps } from "@/map/components/IgnMap";
import { CARD_RADIUS, defineThemedStyles } from "@/ui/theme";

const MAP_HEIGHT = 220;
/** Keeps a pin at the edge of the region inside the card. */
const REGION_PADDING = 56;

/** A small map for a scrolling screen. It pans and zooms only if it has `onPress`. */
export function MapCard(props: Pick<IgnMapProps, "region" | "markers" | "onPress">): ReactNode {
  return (
    <View style={useStyles().card}>
      <IgnMap
        {...props}
        height={MAP_HEIGHT}
        regionPadding={REGION_PADDING}
        isInteractive={props.onPress !== undefined}
      />
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: CARD_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
