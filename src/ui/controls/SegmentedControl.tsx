import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Touchable } from "@/ui/controls/Touchable";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { defineThemedStyles, MIN_TOUCH_SIZE } from "@/ui/theme";

type Props<Value> = {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: IconName; hint?: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "text" : "textMuted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.hint}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={12} color={color} />}
              <Text variant="secondaryStrong" color={color} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: 3,
    borderRadius: 14,
    backgroundColor: colors.controlBackground,
  },
  disabled: { opacity: 0.6 },
  touchArea: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: 8,
    borderRadius: 11,
  },
  selected: {
    backgroundColor: colors.cardBackground,
    boxShadow: "0 1px 3px rgba(7, 23, 27, 0.16)",
  },
  label: { flexShrink: 1, textAlign: "center" },
}));
