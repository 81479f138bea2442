import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { sortExitPoints } from "@/domain/exitPoints/exitPoint";
import { ExitPointRow } from "@/exitPoints/components/ExitPointRow";
import { useExitPoints } from "@/exitPoints/hooks/useExitPoints";
import { useLiveFix } from "@/location/useLiveFix";
import { ListCell } from "@/ui/content/ListCell";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";

export function ExitPointList(): ReactNode {
  const { t } = useTranslation("exitPoints");
  const { exitPoints, isLoaded, error, refetch } = useExitPoints();
  const origin = useLiveFix() ?? null;

  if (exitPoints.length === 0) {
    if (isLoaded) {
      return <EmptyState icon="exit" title={t("empty.title")} message={t("empty.message")} />;
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <FlashList
      data={sortExitPoints(exitPoints, origin)}
      keyExtractor={({ id }) => id}
      // Otherwise the list scrolls away from its top when a new position reorders it.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      ListEmptyComponent={<SkeletonCards cardHeight={76} />}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === exitPoints.length - 1}>
          <ExitPointRow exitPoint={item} origin={origin} />
        </ListCell>
      )}
    />
  );
}
