import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isPositionApproximate } from "@/domain/geo/accuracy";
import { useFormatters } from "@/i18n/useFormatters";
import type { Fix } from "@/location/fix";
import { LocationNotice } from "@/location/LocationNotice";
import { useLocationPermission } from "@/location/useLocationPermission";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Banner } from "@/ui/feedback/Banner";
import { SkeletonCards } from "@/ui/feedback/Skeleton";

export function CurrentPositionCard({ query }: { query: UseQueryResult<Fix | null> }): ReactNode {
  const { t } = useTranslation(["exitPoints", "common"]);
  const { formatCoordinates, formatDistance } = useFormatters();
  const { status } = useLocationPermission();
  const { data: fix, isFetching, refetch } = query;

  if (status !== "granted") return <LocationNotice message={t("position.locationNeeded")} />;
  if (fix === undefined || isFetching) return <SkeletonCards cardHeight={68} cardCount={1} />;
  if (fix === null) {
    return (
      <Banner
        icon="locate"
        tone="warning"
        message={t("position.noFix")}
        action={{ label: t("common:actions.retry"), onPress: refetch }}
      />
    );
  }
  return (
    <RowGroup>
      <Row
        icon={isPositionApproximate(fix) ? "warning" : "locate"}
        iconColor={isPositionApproximate(fix) ? "rising" : "falling"}
        title={formatCoordinates(fix)}
        subtitle={
          fix.accuracyMetres === null
            ? t("position.current")
            : t("position.accuracy", { distance: formatDistance(fix.accuracyMetres) })
        }
      />
    </RowGroup>
  );
}
