import type { ReactNode } from "react";
import { View } from "react-native";

import { defineThemedStyles, FLOATING_SHADOW } from "@/ui/theme";

/** The user's own position. */
export function UserMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  halo: { padding: 12, borderRadius: 23, backgroundColor: `${colors.falling}2E` },
  dot: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: colors.markerOutline,
    backgroundColor: colors.falling,
    boxShadow: FLOATING_SHADOW,
  },
}));
