import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CatchItem } from "@/catches/localCatch";
import { QUANTITY_UNITS } from "@/domain/format/numbers";
import { useFormatters } from "@/i18n/useFormatters";
import { RowGroup } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { Section } from "@/ui/content/Section";
import { StatTile, StatTileRow } from "@/ui/content/StatTile";
import type { IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { PRESSURE_UNIT, TEMPERATURE_UNIT } from "@/weather/formatWeather";

type TileProps = {
  icon: IconName;
  label: string;
  value: number | null;
  unit: string;
  formatValue(value: number): string;
};

function ConditionTile({ value, unit, formatValue, ...heading }: TileProps): ReactNode {
  const measurement = value === null ? { value: "–" } : { value: formatValue(value), unit };
  return (
    <View style={styles.tile}>
      <StatTile {...heading} {...measurement} />
    </View>
  );
}

function getMissingReadingCause({
  stationCode,
  conditions,
  entry,
}: CatchItem): "noStation" | "noReading" | "queued" | "awaited" {
  if (stationCode === null) return "noStation";
  if (!conditions.isAwaitingReading) return "noReading";
  return entry ? "queued" : "awaited";
}

export function ConditionsSection({ record }: { record: CatchItem }): ReactNode {
  const { t } = useTranslation(["catches", "weather"]);
  const { formatDecimal, formatTime, formatValue } = useFormatters();
  const { stationCode, conditions } = record;
  const { flowM3s, heightM, riverName, stationName, weatherSourceName } = conditions;
  const hasReading = flowM3s !== null || heightM !== null;

  return (
    <Section title={t("conditions.title", { time: formatTime(record.caughtAt) })}>
      {stationCode && riverName && stationName && (
        <RowGroup>
          <Row
            icon="water"
            title={riverName}
            subtitle={stationName}
            onPress={() =>
              router.navigate({ pathname: "/station/[code]", params: { code: stationCode } })
            }
          />
        </RowGroup>
      )}
      {hasReading ? (
        <StatTileRow>
          <ConditionTile
            icon="water-outline"
            label={t("conditions.flow")}
            value={flowM3s}
            unit={QUANTITY_UNITS.flow}
            formatValue={(value) => formatValue(value, "flow")}
          />
          <ConditionTile
            icon="resize-outline"
            label={t("conditions.height")}
            value={heightM}
            unit={QUANTITY_UNITS.height}
            formatValue={(value) => formatValue(value, "height")}
          />
        </StatTileRow>
      ) : (
        <Note>{t(`conditions.${getMissingReadingCause(record)}`)}</Note>
      )}
      {weatherSourceName !== null && (
        <StatTileRow>
          <ConditionTile
            icon="thermometer-outline"
            label={t("weather:air")}
            value={conditions.airTempC}
            unit={TEMPERATURE_UNIT}
            formatValue={(value) => formatDecimal(value, 0)}
          />
          <ConditionTile
            icon="speedometer-outline"
            label={t("weather:pressure")}
            value={conditions.pressureHpa}
            unit={PRESSURE_UNIT}
            formatValue={(value) => formatDecimal(value, 0)}
          />
          <Text variant="caption" color="textMuted" style={styles.source}>
            {t("weather:source", { sourceName: weatherSourceName })}
          </Text>
        </StatTileRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%" },
  source: { width: "100%", paddingHorizontal: 4 },
});
