import { useField } from "formik";
import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Text } from "@/ui/Text";
import { CONTROL_RADIUS, defineThemedStyles, useColors } from "@/ui/theme";

type Props = Omit<TextInputProps, "value" | "onChangeText" | "onFocus" | "onBlur"> & {
  /** The field of the enclosing Formik form. */
  name: string;
  label: string;
  /** Shown once the field has been visited and fails the form's schema. */
  errorMessage: string;
  hint?: string;
  unit?: string;
  /** A control at the end of the input. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  name,
  label,
  errorMessage,
  hint,
  unit,
  accessory,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [field, meta, helpers] = useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const error = meta.touched && meta.error ? errorMessage : undefined;
  const footnote = error ?? hint;
  useAnnouncement(error);

  function handleBlur(): void {
    setIsFocused(false);
    void helpers.setTouched(true);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondaryStrong" color="textMuted" style={styles.inset}>
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          value={field.value}
          onChangeText={(text) => void helpers.setValue(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {unit !== undefined && <Text color="textMuted">{unit}</Text>}
        {accessory}
      </View>
      {footnote !== undefined && (
        <Text variant="secondary" color={error ? "error" : "textMuted"} style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: 4 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 2,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    fontSize: 17,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" },
}));
