import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExitPointForm } from "@/exitPoints/components/ExitPointForm";
import { PositionCard } from "@/exitPoints/components/PositionCard";
import { useExitPoints } from "@/exitPoints/hooks/useExitPoints";
import { EntryNotice } from "@/outbox/components/EntryNotice";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useAccess } from "@/premium/hooks/useAccess";
import { Banner } from "@/ui/feedback/Banner";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";
import { Text } from "@/ui/Text";

export function SavedExitPoint({ id }: { id: string }): ReactNode {
  const { t } = useTranslation("exitPoints");
  const access = useAccess();
  const { exitPoints, isLoaded, error, refetch } = useExitPoints();
  const exitPoint = exitPoints.find((candidate) => candidate.id === id);

  if (!exitPoint) {
    if (isLoaded) return <Banner icon="trash-outline" message={t("notFound")} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <SkeletonCards cardHeight={72} cardCount={2} />;
  }
  return (
    <>
      {exitPoint.entry && <EntryNotice entry={exitPoint.entry} />}
      {access === "premium" ? (
        <ExitPointForm id={id} position={exitPoint} savedLabel={exitPoint.label}>
          <PositionCard position={exitPoint} />
        </ExitPointForm>
      ) : (
        <>
          <Text variant="cardTitle">{exitPoint.label}</Text>
          <PositionCard position={exitPoint} />
          <LapsedBanner />
        </>
      )}
    </>
  );
}
