import { useField } from "formik";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type TextInput, View } from "react-native";

import { MAX_LENGTH_CM, MAX_SPECIES_LENGTH, MAX_WEIGHT_G } from "@/domain/catches/catch";
import { suggestSpecies } from "@/domain/catches/species";
import { useLanguage } from "@/i18n/language";
import { Chip } from "@/ui/controls/Chip";
import { TextField } from "@/ui/forms/TextField";
import { useHasLargeText } from "@/ui/hooks/useHasLargeText";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

/** The species with its suggestions, the length and the weight. */
export function FishFields(): ReactNode {
  const { t } = useTranslation("catches");
  const hasLargeText = useHasLargeText();
  const [{ value: species }, , { setValue: setSpecies }] = useField<string>("species");
  const suggestions = suggestSpecies(species, useLanguage()).filter((name) => name !== species);
  const lengthRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        name="species"
        label={t("form.species")}
        placeholder={t("form.speciesPlaceholder")}
        errorMessage={t("form.speciesError")}
        maxLength={MAX_SPECIES_LENGTH}
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => lengthRef.current?.focus()}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => setSpecies(name)} />
          ))}
        </ScrollView>
      )}
      <View style={[styles.sizes, !hasLargeText && styles.row]}>
        <View style={!hasLargeText && styles.column}>
          <TextField
            ref={lengthRef}
            name="lengthCm"
            label={t("form.lengthCm")}
            unit="cm"
            inputMode="decimal"
            errorMessage={t("form.lengthError", { max: MAX_LENGTH_CM })}
          />
        </View>
        <View style={!hasLargeText && styles.column}>
          <TextField
            name="weightG"
            label={t("form.weightG")}
            unit="g"
            inputMode="numeric"
            errorMessage={t("form.weightError", { maxKg: MAX_WEIGHT_G / 1000 })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { gap: 8, paddingHorizontal: SCREEN_PADDING },
  sizes: { gap: CARD_GAP },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
