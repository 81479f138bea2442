import { FormikProvider } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AlertBanners } from "@/alerts/components/AlertBanners";
import { AlertsGate } from "@/alerts/components/AlertsGate";
import { ConditionFields } from "@/alerts/components/ConditionFields";
import { EnabledField } from "@/alerts/components/EnabledField";
import { PreviewCard } from "@/alerts/components/PreviewCard";
import { QuietHoursFields } from "@/alerts/components/QuietHoursFields";
import { useAlertForm } from "@/alerts/hooks/useAlertForm";
import type { Station } from "@/domain/stations/station";
import { useAccess } from "@/premium/hooks/useAccess";
import { Note } from "@/ui/content/Note";
import { Button } from "@/ui/controls/Button";
import { Banner, ErrorBanner } from "@/ui/feedback/Banner";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

type Props = { station: Station };

export function AlertSettingsScreen({ station }: Props): ReactNode {
  const { t } = useTranslation("alerts");
  return (
    <AlertsGate title={t("settingsTitle")}>
      <AlertSettingsForm station={station} />
    </AlertsGate>
  );
}

function AlertSettingsForm({ station }: Props): ReactNode {
  const { t } = useTranslation(["alerts", "common"]);
  const { form, isSaving, saveError } = useAlertForm(station.code);
  const isReadOnly = useAccess() !== "premium";

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid ? (
        <Banner icon="alert-circle" tone="error" message={t("form.invalid")} />
      ) : (
        <ErrorBanner error={saveError} />
      )}
      <Button label={t("common:actions.save")} isLoading={isSaving} onPress={form.submitForm} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <ScrollScreen title={t("settingsTitle")} footer={isReadOnly ? null : footer}>
        <AlertBanners />
        <EnabledField station={station} isDisabled={isReadOnly} />
        <ConditionFields isDisabled={isReadOnly} />
        {!isReadOnly && <PreviewCard values={form.values} />}
        <QuietHoursFields isDisabled={isReadOnly} />
        <Note>{t("delayNote")}</Note>
      </ScrollScreen>
    </FormikProvider>
  );
}
