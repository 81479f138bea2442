import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StationFilterBar } from "@/stations/components/StationFilterBar";
import { StationList } from "@/stations/components/StationList";
import { StationListSkeleton } from "@/stations/components/StationListSkeleton";
import { useLatestReadings, useStations } from "@/stations/hooks/useStations";
import { OfflineBanner } from "@/ui/feedback/Banner";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { useRefreshControl } from "@/ui/hooks/useRefreshControl";
import { TabScreen } from "@/ui/layout/TabScreen";

export function StationsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.stations")}>
      <StationFilterBar />
      <StationsContent />
    </TabScreen>
  );
}

function StationsContent(): ReactNode {
  const { t } = useTranslation(["stations", "common"]);
  const stations = useStations();
  const readings = useLatestReadings();
  const refreshControl = useRefreshControl(readings.refetch);
  const error = stations.error ?? readings.error;

  function refetchQueries(): void {
    void stations.refetch();
    void readings.refetch();
  }

  if (!stations.data || !readings.data) {
    return error ? <ErrorState error={error} onRetry={refetchQueries} /> : <StationListSkeleton />;
  }
  if (!stations.data.some(({ code }) => code in readings.data)) {
    return (
      <EmptyState
        icon="water-outline"
        title={t("noStation.title")}
        message={t("noStation.message")}
        action={{ label: t("common:actions.retry"), onPress: refetchQueries }}
      />
    );
  }
  return (
    <>
      <OfflineBanner hasRefreshFailed={readings.isError} />
      <StationList
        stations={stations.data}
        readings={readings.data}
        refreshControl={refreshControl}
      />
    </>
  );
}
