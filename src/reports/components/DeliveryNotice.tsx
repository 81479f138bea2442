import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/useFormatters";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { useRetryReport } from "@/reports/hooks/useReports";
import type { ReportItem } from "@/reports/reportItem";
import { Button } from "@/ui/controls/Button";
import { Banner, ErrorBanner } from "@/ui/feedback/Banner";
import { showToast } from "@/ui/feedback/Toast";
import { useNow } from "@/ui/hooks/useNow";

/** Says what became of the e-mail, and offers a retry after a failure. */
export function DeliveryNotice({ report }: { report: ReportItem }): ReactNode {
  const { t } = useTranslation("reports");
  const { formatDayAndTime } = useFormatters();
  const now = useNow();
  const retry = useRetryReport(report.id);
  const retryReport = useGatedAction("premium", () =>
    retry.mutate(undefined, {
      onSuccess({ state }) {
        if (state === "failed") showToast(t("delivery.failedAgain"));
      },
    }),
  );

  if (report.sentAt !== null) {
    const message = t("delivery.sent", { time: formatDayAndTime(report.sentAt, now) });
    return <Banner icon="checkmark-circle" tone="success" message={message} />;
  }
  if (report.failure === null) {
    return <Banner icon="time" tone="warning" message={t("delivery.queued")} />;
  }
  return (
    <>
      <Banner icon="alert-circle" tone="error" message={t(`delivery.${report.failure}`)} />
      <ErrorBanner error={retry.error} />
      <Button
        icon="refresh"
        label={t("delivery.retry")}
        isLoading={retry.isPending}
        onPress={retryReport}
      />
    </>
  );
}
