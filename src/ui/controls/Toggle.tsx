import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useColors } from "@/ui/theme";

type Props = {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

export function Toggle({ label, value, onChange, isDisabled = false }: Props): ReactNode {
  const colors = useColors();
  return (
    <Switch
      accessibilityLabel={label}
      accessibilityState={{ disabled: isDisabled }}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.primary, false: `${colors.textMuted}66` }}
      thumbColor="#FFFFFF"
    />
  );
}
