import { useField } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { POLLUTION_TYPES, type PollutionType } from "@/domain/reports/report";
import { Section } from "@/ui/content/Section";
import { Chip } from "@/ui/controls/Chip";
import type { IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const TYPE_ICONS: Record<PollutionType, IconName> = {
  oilFilm: "water",
  deadFish: "fish",
  foam: "cloud",
  discharge: "color-fill",
  other: "ellipsis-horizontal",
};

export function TypeField(): ReactNode {
  const { t } = useTranslation("reports");
  const [field, meta, helpers] = useField<PollutionType | null>("type");
  return (
    <Section title={t("form.type")}>
      <View style={styles.options}>
        {POLLUTION_TYPES.map((type) => (
          <Chip
            key={type}
            icon={TYPE_ICONS[type]}
            label={t(`types.${type}`)}
            isSelected={field.value === type}
            onPress={() => helpers.setValue(type)}
          />
        ))}
      </View>
      {meta.touched && meta.error !== undefined && (
        <Text variant="secondary" color="error" style={styles.error}>
          {t("form.typeRequired")}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  error: { paddingHorizontal: 4 },
});
