import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/ui/Icon";
import { defineThemedStyles } from "@/ui/theme";

/** The symbol of a person in distress, on the map and beside their pseudonym. */
export function SosBadge(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.disc}>
        <Icon name="help-buoy" size={22} color="onEmergency" />
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  halo: { padding: 5, borderRadius: 23, backgroundColor: `${colors.emergency}40` },
  disc: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    backgroundColor: colors.emergency,
  },
}));
