import type { ReactNode } from "react";

import type { Action } from "@/ui/controls/Button";
import { Touchable } from "@/ui/controls/Touchable";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { defineThemedStyles } from "@/ui/theme";

type Props = Action & { icon?: IconName; trailingIcon?: IconName; isSelected?: boolean };

export function Chip({ label, onPress, icon, trailingIcon, isSelected = false }: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  chip: {
    minHeight: 44,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: colors.cardBackground,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
