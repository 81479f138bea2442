import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CatchCover } from "@/catches/components/CatchCover";
import { formatCatchReading } from "@/catches/formatCatchReading";
import { formatSizes } from "@/catches/formatSize";
import type { CatchItem } from "@/catches/localCatch";
import { openCatch } from "@/catches/openCatch";
import { getSpeciesName } from "@/domain/catches/species";
import { useLanguage } from "@/i18n/language";
import { useFormatters } from "@/i18n/useFormatters";
import { EntryStatus } from "@/outbox/components/EntryStatus";
import { Measurement } from "@/ui/content/Measurement";
import { Touchable } from "@/ui/controls/Touchable";
import { useHasLargeText } from "@/ui/hooks/useHasLargeText";
import { useClockSelector } from "@/ui/hooks/useNow";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

export function CatchRow({ record }: { record: CatchItem }): ReactNode {
  const hasLargeText = useHasLargeText();
  const language = useLanguage();
  const { formatDay } = useFormatters();
  const day = useClockSelector((now) => formatDay(record.caughtAt, now));
  const [size] = formatSizes(record, language);
  const reading = formatCatchReading(record.conditions, language);

  return (
    <Touchable onPress={() => openCatch(record.id)} style={styles.row}>
      <CatchCover record={record} iconSize={30} style={styles.thumbnail} />
      <View style={styles.labels}>
        <View style={!hasLargeText && styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.species}>
            {getSpeciesName(record.species, language)}
          </Text>
          {size && <Measurement {...size} />}
        </View>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {compact([record.conditions.riverName, day]).join(" · ")}
        </Text>
        {record.entry && <EntryStatus entry={record.entry} />}
        {!record.entry && reading && (
          <View style={styles.reading}>
            <Icon name="water" size={13} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {reading}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  thumbnail: { width: 64, height: 64, borderRadius: 14 },
  labels: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "baseline", columnGap: 8 },
  species: { flexGrow: 1, flexShrink: 1 },
  reading: { flexDirection: "row", alignItems: "center", gap: 4 },
});
