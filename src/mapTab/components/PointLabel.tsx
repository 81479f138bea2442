import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PillMarker } from "@/map/components/PillMarker";

/** A pill just above a dot of a point layer, for a marker with `anchor: "bottom"`. */
export function PointLabel(props: ComponentProps<typeof PillMarker>): ReactNode {
  return (
    <View style={styles.label}>
      <PillMarker {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingBottom: 12 } });
