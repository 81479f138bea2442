import type { ReactNode } from "react";
import { View } from "react-native";

import { DotMarker } from "@/map/components/DotMarker";
import { defineThemedStyles } from "@/ui/theme";

/** The user's own position. */
export function UserMarker(): ReactNode {
  return (
    <View style={useStyles().halo}>
      <DotMarker color="falling" size={22} />
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  halo: { padding: 12, borderRadius: "50%", backgroundColor: `${colors.falling}2E` },
}));
