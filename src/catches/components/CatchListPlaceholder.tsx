import type { UseQueryResult } from "@tanstack/react-query";
import { range } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CorruptEntriesBanner } from "@/outbox/components/CorruptEntriesBanner";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { Card } from "@/ui/content/Card";
import { StatTileRow } from "@/ui/content/StatTile";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { Skeleton, SkeletonBlock } from "@/ui/feedback/Skeleton";

/** The empty, failed and loading states of the catch log. */
export function CatchListPlaceholder({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation("catches");
  const openForm = useGatedAction("premium", () => router.navigate("/catch/new"));

  if (query.data) {
    return (
      <>
        <LapsedBanner />
        <CorruptEntriesBanner />
        <EmptyState
          icon="fish"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: openForm }}
        />
      </>
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <Skeleton>
      <StatTileRow>
        {range(3).map((index) => (
          <Card key={index} style={styles.tile}>
            <SkeletonBlock width="80%" height={12} />
            <SkeletonBlock width="40%" height={20} />
          </Card>
        ))}
      </StatTileRow>
      <SkeletonBlock width={80} height={16} />
      {[150, 56].map((photoHeight) => (
        <Card key={photoHeight}>
          <SkeletonBlock width="100%" height={photoHeight} />
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock width="65%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, padding: 12 } });
