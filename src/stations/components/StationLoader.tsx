import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Station } from "@/domain/stations/station";
import { useLatestReadings, useStation, useStations } from "@/stations/hooks/useStations";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { Skeleton, SkeletonBlock } from "@/ui/feedback/Skeleton";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

type Props = { stationCode: string; children(station: Station): ReactNode };

/** Renders `children` with the station of `stationCode`, or a loading, error or not-found state. */
export function StationLoader({ stationCode, children }: Props): ReactNode {
  const station = useStation(stationCode);
  const { data: readings } = useLatestReadings();
  if (station && readings) return children(station);

  return (
    <ScrollScreen title="">
      <MissingStation />
    </ScrollScreen>
  );
}

function MissingStation(): ReactNode {
  const { t } = useTranslation(["stations", "common"]);
  const stations = useStations();
  const readings = useLatestReadings();
  const error = stations.error ?? readings.error;

  if (stations.data && readings.data) {
    return (
      <EmptyState
        icon="water-outline"
        title={t("unknown.title")}
        message={t("unknown.message")}
        action={{ label: t("common:notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        error={error}
        onRetry={() => Promise.all([stations.refetch(), readings.refetch()])}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={30} />
      <SkeletonBlock width="55%" height={16} />
      <SkeletonBlock width="50%" height={64} />
      <SkeletonBlock width="100%" height={290} />
    </Skeleton>
  );
}
