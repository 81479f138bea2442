import type { ReactNode } from "react";

import { Touchable } from "@/ui/controls/Touchable";
import { Icon, type IconName } from "@/ui/Icon";
import { type ColorName, defineThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE } from "@/ui/theme";

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `floating` is for controls over the map, `plain` for those in a header or a card. */
  variant?: "card" | "control" | "floating" | "plain" | "primary";
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "card",
  color = "text",
  isDisabled = false,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={variant === "primary" ? "onPrimary" : color} />
    </Touchable>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  card: { backgroundColor: colors.cardBackground },
  control: { backgroundColor: colors.controlBackground },
  floating: { backgroundColor: colors.cardBackground, boxShadow: FLOATING_SHADOW },
  plain: {},
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
}));
