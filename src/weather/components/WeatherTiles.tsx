import { isNil } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatters } from "@/i18n/useFormatters";
import { useAccess } from "@/premium/hooks/useAccess";
import { StatTile } from "@/ui/content/StatTile";
import { Text } from "@/ui/Text";
import { PRESSURE_UNIT, TEMPERATURE_UNIT } from "@/weather/formatWeather";
import { useStationWeather } from "@/weather/hooks/useStationWeather";

type Props = { stationCode: string };

/** Two tiles and their source, for a `StatTileRow`. Renders nothing without premium. */
export function WeatherTiles({ stationCode }: Props): ReactNode {
  return useAccess() === "premium" && <PremiumWeatherTiles stationCode={stationCode} />;
}

function PremiumWeatherTiles({ stationCode }: Props): ReactNode {
  const { t } = useTranslation("weather");
  const { formatDecimal } = useFormatters();
  const { data: weather, isPending } = useStationWeather(stationCode);

  function formatMeasurement(
    value: number | null | undefined,
    unit: string,
  ): { value: string; unit?: string } {
    return isNil(value) ? { value: "–" } : { value: formatDecimal(value, 0), unit };
  }

  return (
    <>
      <StatTile
        icon="thermometer-outline"
        label={t("air")}
        {...formatMeasurement(weather?.tempC, TEMPERATURE_UNIT)}
      />
      <StatTile
        icon="speedometer-outline"
        label={t("pressure")}
        {...formatMeasurement(weather?.pressureHpa, PRESSURE_UNIT)}
      />
      <Text variant="caption" color="textMuted" style={styles.source}>
        {weather
          ? t("source", { sourceName: weather.sourceName })
          : t(isPending ? "loading" : "unavailable")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ source: { width: "100%", paddingHorizontal: 4 } });
