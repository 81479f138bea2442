import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { Action } from "@/ui/controls/Button";
import { Touchable } from "@/ui/controls/Touchable";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { CONTROL_RADIUS, defineThemedStyles, useColors } from "@/ui/theme";

type Props = Action & { icon: IconName; isBusy: boolean };

export function PhotoSourceTile({ icon, label, isBusy, onPress }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={icon} size={24} color="primary" />
      )}
      <Text variant="secondaryStrong" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 76,
    minHeight: 66,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: 8,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.cardBackground,
  },
  label: { textAlign: "center" },
}));
