import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CatchCover } from "@/catches/components/CatchCover";
import { formatCatchReading } from "@/catches/formatCatchReading";
import { formatSizes } from "@/catches/formatSize";
import type { CatchItem } from "@/catches/localCatch";
import { openCatch } from "@/catches/openCatch";
import { getSpeciesName } from "@/domain/catches/species";
import { useLanguage } from "@/i18n/language";
import { useFormatters } from "@/i18n/useFormatters";
import { EntryStatus } from "@/outbox/components/EntryStatus";
import { Badge } from "@/ui/content/Badge";
import { Measurement } from "@/ui/content/Measurement";
import { Touchable } from "@/ui/controls/Touchable";
import { useClockSelector } from "@/ui/hooks/useNow";
import { Text } from "@/ui/Text";
import { CARD_RADIUS, defineThemedStyles } from "@/ui/theme";
import { formatWeather } from "@/weather/formatWeather";

export function CatchCard({ record }: { record: CatchItem }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const { formatDayAndTime } = useFormatters();
  const time = useClockSelector((now) => formatDayAndTime(record.caughtAt, now));
  const { riverName, airTempC, pressureHpa } = record.conditions;
  const [size, secondSize] = formatSizes(record, language);
  const reading = formatCatchReading(record.conditions, language);
  const weather =
    airTempC === null ? null : formatWeather({ tempC: airTempC, pressureHpa }, language);

  return (
    <Touchable onPress={() => openCatch(record.id)} style={styles.card}>
      <CatchCover record={record} iconSize={72} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="cardTitle" style={styles.species}>
            {getSpeciesName(record.species, language)}
          </Text>
          {size && (
            <Measurement
              value={size.value}
              unit={
                secondSize ? `${size.unit} · ${secondSize.value} ${secondSize.unit}` : size.unit
              }
            />
          )}
        </View>
        <Text variant="secondary" color="textMuted">
          {compact([riverName, time]).join(" · ")}
        </Text>
        {(reading || weather) && (
          <View style={styles.badges}>
            {reading && <Badge icon="water" label={reading} />}
            {weather && <Badge color="textMuted" label={weather} />}
          </View>
        )}
        {record.entry && <EntryStatus entry={record.entry} />}
      </View>
    </Touchable>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  card: { borderRadius: CARD_RADIUS, overflow: "hidden", backgroundColor: colors.cardBackground },
  cover: { aspectRatio: 2 },
  body: { gap: 2, padding: 16, paddingTop: 12 },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 12 },
  species: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingTop: 6 },
}));
