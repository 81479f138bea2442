import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Touchable } from "@/ui/controls/Touchable";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { type ColorName, CONTROL_RADIUS, MIN_TOUCH_SIZE, useColors } from "@/ui/theme";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "controlBackground", foreground: "text" },
  destructive: { background: "controlBackground", foreground: "error" },
  link: { background: null, foreground: "primary" },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type Action = { label: string; onPress(): void };

type Props = Action & {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: "center" },
});
