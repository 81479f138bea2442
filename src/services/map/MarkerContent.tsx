import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { MapMarker } from "@/services/map/MapViewProps";

/** Gives a marker's view its role, its label and, if it has `onPress`, a 44 pt touch target. */
export function MarkerContent({ marker }: { marker: MapMarker }): ReactElement {
  const { accessibilityLabel, anchor, content, onPress } = marker;
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        anchor === "bottom" && styles.bottomAnchor,
        pressed && styles.pressed,
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 44, minHeight: 44, alignItems: "center", justifyContent: "center" },
  bottomAnchor: { justifyContent: "flex-end" },
  pressed: { opacity: 0.7 },
});
