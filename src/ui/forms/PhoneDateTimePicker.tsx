import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { useLanguage } from "@/i18n/language";
import { useFormatters } from "@/i18n/useFormatters";
import type { DateTimePickerProps } from "@/services/dialogs/Dialogs";
import { Touchable } from "@/ui/controls/Touchable";
import { Text } from "@/ui/Text";
import { defineThemedStyles, MIN_TOUCH_SIZE, useColors } from "@/ui/theme";

/** Both use the 24-hour clock, like the rest of the app. */
const PICKER_LOCALES = { fr: "fr-FR", en: "en-GB" };

/** iOS has a compact inline picker. Android has only a dialog, so a button opens it. */
export function PhoneDateTimePicker({ label, onChange, ...props }: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const pickerProps = { ...props, onValueChange: (_event: unknown, date: Date) => onChange(date) };

  if (Platform.OS === "ios") {
    return (
      <NativePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={PICKER_LOCALES[language]}
        accentColor={colors.primary}
      />
    );
  }

  const valueText = formatDate(
    props.value.getTime(),
    props.mode === "time" ? "HH:mm" : "d MMM yyyy",
  );
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={styles.button}
    >
      <Text>{valueText}</Text>
    </Touchable>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.controlBackground,
  },
}));
