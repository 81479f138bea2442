import { upperFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatSizes } from "@/catches/formatSize";
import type { LocalCatch } from "@/catches/localCatch";
import { getSpeciesName } from "@/domain/catches/species";
import { useLanguage } from "@/i18n/language";
import { useFormatters } from "@/i18n/useFormatters";
import { Measurement } from "@/ui/content/Measurement";
import { Text } from "@/ui/Text";

export function CatchHeading({ record }: { record: LocalCatch }): ReactNode {
  const language = useLanguage();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="sheetTitle">
        {getSpeciesName(record.species, language)}
      </Text>
      <Text variant="secondary" color="textMuted">
        {upperFirst(formatDate(record.caughtAt, "EEEE d MMMM yyyy, HH:mm"))}
      </Text>
      <View style={styles.sizes}>
        {formatSizes(record, language).map((size) => (
          <Measurement key={size.unit} variant="sheetTitle" color="primary" {...size} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: 4 },
  sizes: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, paddingTop: 2 },
});
