import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChartMessage } from "@/charts/ChartMessage";
import type { AlertEvent } from "@/domain/alerts/event";
import { Card } from "@/ui/content/Card";
import { Banner } from "@/ui/feedback/Banner";
import { SkeletonCards } from "@/ui/feedback/Skeleton";

const EVENT_ROW_HEIGHT = 92;

type Props = { events: UseInfiniteQueryResult<AlertEvent[]> };

/** The loading, error and empty states of the event list. */
export function EventListFooter({ events }: Props): ReactNode {
  const { t } = useTranslation(["alerts", "common"]);
  if (events.isPending || events.isFetchingNextPage) {
    return <SkeletonCards cardCount={1} cardHeight={EVENT_ROW_HEIGHT} />;
  }
  if (events.error) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={t("overview.eventsFailed")}
        action={{
          label: t("common:actions.retry"),
          onPress: events.isFetchNextPageError ? events.fetchNextPage : events.refetch,
        }}
      />
    );
  }
  if (events.data.length > 0) return null;
  return (
    <Card>
      <ChartMessage
        height={EVENT_ROW_HEIGHT}
        icon="notifications-outline"
        message={t("overview.noEvents")}
      />
    </Card>
  );
}
