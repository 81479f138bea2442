import { useField } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ValueInput } from "@/alerts/components/ValueInput";
import { stepValue, type ValueScale } from "@/alerts/valueScale";
import { formatSettingValue } from "@/domain/alerts/conditionValue";
import { QUANTITY_UNITS } from "@/domain/format/numbers";
import { parseDecimal } from "@/domain/validation";
import { useLanguage } from "@/i18n/language";
import { IconButton } from "@/ui/controls/IconButton";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Text } from "@/ui/Text";

type Props = {
  /** The field of the enclosing Formik form. */
  name: string;
  label: string;
  prefix: string;
  scale: ValueScale;
  isDisabled: boolean;
};

/** A number that can be typed, or stepped with a button on each side. */
export function StepperField({ name, label, prefix, scale, isDisabled }: Props): ReactNode {
  const { t } = useTranslation("alerts", { keyPrefix: "form" });
  const language = useLanguage();
  const [field, meta, helpers] = useField<string>(name);
  const value = parseDecimal(field.value) || 0;
  const unit = QUANTITY_UNITS[scale.quantity];
  const formatNumber = (number: number): string =>
    formatSettingValue(number, scale.quantity, language);

  const range = { min: formatNumber(scale.min), max: `${formatNumber(scale.max)}\u00a0${unit}` };
  const error = meta.touched && meta.error ? t("rangeError", range) : undefined;
  useAnnouncement(error);

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          variant="control"
          label={t("decrease")}
          isDisabled={isDisabled || value <= scale.min}
          onPress={() => helpers.setValue(formatNumber(stepValue(scale, value, -1)))}
        />
        <View style={styles.phrase}>
          <Text variant="secondary" color="textMuted">
            {prefix}
          </Text>
          <ValueInput
            label={label}
            value={field.value}
            onChange={helpers.setValue}
            onBlur={() => helpers.setTouched(true)}
            isSigned={scale.min < 0}
            isInvalid={error !== undefined}
            isDisabled={isDisabled}
          />
          <Text variant="secondary" color="textMuted">
            {unit}
          </Text>
        </View>
        <IconButton
          icon="add"
          variant="control"
          label={t("increase")}
          isDisabled={isDisabled || value >= scale.max}
          onPress={() => helpers.setValue(formatNumber(stepValue(scale, value, 1)))}
        />
      </View>
      {error !== undefined && (
        <Text variant="secondary" color="error" style={styles.error}>
          {error}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  phrase: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
  },
  error: { textAlign: "center" },
});
