import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MapCard } from "@/map/components/MapCard";
import { PinMarker } from "@/map/components/PinMarker";
import { getEnclosingRegion } from "@/map/region";
import { EntryNotice } from "@/outbox/components/EntryNotice";
import { useDisplayedRecord } from "@/outbox/hooks/useDisplayedRecord";
import { DeliveryNotice } from "@/reports/components/DeliveryNotice";
import { RecipientRow } from "@/reports/components/RecipientRow";
import { ReportSummary } from "@/reports/components/ReportSummary";
import { StateBadge } from "@/reports/components/StateBadge";
import { useReports } from "@/reports/hooks/useReports";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";
import { closeScreen } from "@/ui/layout/closeScreen";

export function ReportDetail({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { reports, query } = useReports();
  const report = useDisplayedRecord(reports.find(({ id }) => id === reportId));

  if (!report) {
    if (query.isPending) return <SkeletonCards cardHeight={220} cardCount={2} />;
    if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon="warning-outline"
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("common:actions.close"), onPress: closeScreen }}
      />
    );
  }

  return (
    <>
      {report.entry ? <EntryNotice entry={report.entry} /> : <DeliveryNotice report={report} />}
      <ReportSummary
        report={report}
        photoUrl={report.photoUrl}
        badge={<StateBadge report={report} />}
        recipientRow={
          <RecipientRow departmentCode={report.departmentCode} serviceNames={report.serviceNames} />
        }
      />
      <MapCard
        region={getEnclosingRegion([report])}
        markers={[
          {
            id: report.id,
            position: report,
            content: <PinMarker icon="warning" color="rising" />,
            anchor: "bottom",
            accessibilityLabel: t("position.marker"),
          },
        ]}
      />
    </>
  );
}
