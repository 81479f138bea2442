import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Station } from "@/domain/stations/station";
import { HistoryCard } from "@/stations/components/HistoryCard";
import { SecondaryReadingTile } from "@/stations/components/SecondaryReadingTile";
import { StationHeader } from "@/stations/components/StationHeader";
import { useLatestReading, useLatestReadings } from "@/stations/hooks/useStations";
import { Note } from "@/ui/content/Note";
import { StatTileRow } from "@/ui/content/StatTile";
import { OfflineBanner } from "@/ui/feedback/Banner";
import { useRefreshControl } from "@/ui/hooks/useRefreshControl";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";
import { Text } from "@/ui/Text";

type Props = {
  station: Station;
  headerAction?: ReactNode;
  /** Shown beside the tile of the second quantity. */
  tiles?: ReactNode;
  children?: ReactNode;
};

export function StationDetail({ station, headerAction, tiles, children }: Props): ReactNode {
  const { t } = useTranslation("stations");
  const queryClient = useQueryClient();
  const reading = useLatestReading(station.code);
  const readings = useLatestReadings();
  const refreshControl = useRefreshControl(() => {
    void queryClient.invalidateQueries({ queryKey: ["stationHistory", station.code] });
    return readings.refetch();
  });

  return (
    <ScrollScreen title="" headerAction={headerAction} refreshControl={refreshControl}>
      <OfflineBanner hasRefreshFailed={readings.isError} />
      <StationHeader station={station} reading={reading} />
      <HistoryCard stationCode={station.code} reading={reading} />
      {reading.height && !reading.flow && <Note>{t("heightOnly")}</Note>}
      <StatTileRow>
        <SecondaryReadingTile reading={reading} />
        {tiles}
      </StatTileRow>
      {children}
      <Text variant="caption" color="textMuted" style={styles.source}>
        {t("source", { code: station.code })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ source: { marginTop: "auto", textAlign: "center" } });
