import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { defineThemedStyles } from "@/ui/theme";

/** Shows a globe for a station outside France, whose `code` is null. */
export function DepartmentTile({ code }: { code: string | null }): ReactNode {
  return (
    <View style={useStyles().tile}>
      {code === null ? (
        <Icon name="earth" size={18} color="primary" />
      ) : (
        <Text variant="secondaryStrong" color="primary" allowFontScaling={false}>
          {code}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  tile: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    backgroundColor: colors.controlBackground,
  },
}));
