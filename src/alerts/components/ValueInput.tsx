import { type ReactNode, useState } from "react";
import { type KeyboardTypeOptions, Platform, TextInput, useWindowDimensions } from "react-native";

import { defineThemedStyles, TEXT_VARIANTS, useColors } from "@/ui/theme";

const { fontSize: FONT_SIZE } = TEXT_VARIANTS.sheetTitle;
const DIGIT_WIDTH = FONT_SIZE * 0.62;
const MAX_FONT_SCALE = 1.3;

/** The decimal keypads have no minus sign. */
const SIGNED_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

type Props = {
  label: string;
  value: string;
  onChange(value: string): void;
  onBlur(): void;
  isSigned: boolean;
  isInvalid: boolean;
  isDisabled: boolean;
};

/** A large number input, as wide as its content so that it reads as part of a phrase. */
export function ValueInput({
  label,
  value,
  onChange,
  onBlur,
  isSigned,
  isInvalid,
  isDisabled,
}: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = (Math.max(value.length, 3) + 1) * DIGIT_WIDTH * fontScale;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      editable={!isDisabled}
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : "decimal-pad"}
      returnKeyType="done"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.primary}
      style={[
        styles.input,
        { width },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = defineThemedStyles((colors) => ({
  input: {
    minHeight: 48,
    padding: 0,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.border,
    color: colors.text,
    fontSize: FONT_SIZE,
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  disabled: { color: colors.textMuted },
}));
