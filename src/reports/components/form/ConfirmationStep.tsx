import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ApiError, getErrorReason } from "@/domain/api/ApiError";
import { isPhotoExpired } from "@/domain/reports/report";
import { queueSave } from "@/outbox/outboxStore";
import { RecipientRow } from "@/reports/components/RecipientRow";
import { ReportSummary } from "@/reports/components/ReportSummary";
import type { ReportDraft } from "@/reports/reportForm";
import { reportKind } from "@/reports/reportKind";
import { useServices } from "@/services/AppServices";
import { Note } from "@/ui/content/Note";
import { Button } from "@/ui/controls/Button";
import { Banner, ErrorBanner } from "@/ui/feedback/Banner";
import { useIsOnline } from "@/ui/hooks/useIsOnline";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

type Props = { draft: ReportDraft; onEdit(): void };

export function ConfirmationStep({ draft, onEdit }: Props): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { backend } = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { lat, lon } = draft;
  const { data: routing, error: routingError } = useQuery({
    queryKey: ["reportRouting", lat, lon],
    queryFn: () => backend.call("getReportRouting", { lat, lon }),
    gcTime: 0,
  });
  // Any other routing error leaves the recipient unknown, which does not prevent queueing.
  const isOutsideFrance = getErrorReason(routingError) === "no-department";

  const queueing = useMutation({
    async mutationFn() {
      const confirmedAt = Date.now();
      if (isPhotoExpired(draft.takenAt, confirmedAt)) {
        throw new ApiError("photo-expired", "takenAt is more than 10 minutes before confirmedAt");
      }
      await queueSave(reportKind, { ...draft, confirmedAt });
    },
    onSuccess: () => router.replace(`/reports/${draft.id}`),
  });

  // Going back returns to the first step. Only the queued report's screen replaces the form.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === "REPLACE") navigation.dispatch(action);
    else onEdit();
  });

  const footer = (
    <>
      <ErrorBanner error={isOutsideFrance ? routingError : queueing.error} />
      <Button
        icon="send"
        label={t("confirmation.send")}
        isLoading={queueing.isPending || queueing.isSuccess}
        isDisabled={isOutsideFrance}
        onPress={queueing.mutate}
      />
      <Button variant="link" label={t("common:actions.edit")} onPress={onEdit} />
    </>
  );

  return (
    <ScrollScreen title={t("confirmation.title")} footer={footer}>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("confirmation.offline")} />}
      {routing?.serviceNames.length === 0 && (
        <Banner icon="alert-circle" tone="warning" message={t("delivery.no-contact")} />
      )}
      <ReportSummary
        report={draft}
        photoUrl={null}
        recipientRow={
          <RecipientRow
            departmentCode={routing?.departmentCode ?? null}
            serviceNames={routing?.serviceNames ?? []}
          />
        }
      />
      <Note>{t("confirmation.final")}</Note>
    </ScrollScreen>
  );
}
