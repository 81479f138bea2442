import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PremiumGate } from "@/premium/components/PremiumGate";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

/** Replaces the screen of a catch that is loading, failed to load or does not exist. */
export function CatchUnavailable({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation("catches");
  return (
    <ScrollScreen title="">
      <PremiumGate icon="fish" title={t("gate.title")} message={t("gate.message")}>
        {query.isPending && <SkeletonCards cardHeight={180} />}
        {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
        {query.data !== undefined && (
          <EmptyState
            icon="fish"
            title={t("notFound.title")}
            message={t("notFound.message")}
            action={{ label: t("notFound.action"), onPress: () => router.dismissTo("/catches") }}
          />
        )}
      </PremiumGate>
    </ScrollScreen>
  );
}
