import { getCalendars } from "expo-localization";
import { type FormikContextType, useFormik } from "formik";
import { useTranslation } from "react-i18next";

import {
  type AlertFormValues,
  buildDefaultSettings,
  buildFormValues,
  parseFormValues,
} from "@/alerts/formValues";
import { useAlertRule, useSaveAlertRule } from "@/alerts/hooks/useAlertRules";
import { DEFAULT_TIME_ZONE } from "@/domain/alerts/quietHours";
import type { AlertSettings } from "@/domain/alerts/rule";
import { alertSettingsSchema } from "@/domain/alerts/settingsSchema";
import { useLanguage } from "@/i18n/language";
import { useNotificationPermission } from "@/notifications/useNotificationPermission";
import { useLatestReading } from "@/stations/hooks/useStations";
import { showToast } from "@/ui/feedback/Toast";
import { useUnsavedChangesGuard } from "@/ui/forms/useUnsavedChangesGuard";
import { closeScreen } from "@/ui/layout/closeScreen";

type AlertForm = {
  form: FormikContextType<AlertFormValues>;
  isSaving: boolean;
  saveError: Error | null;
};

/** Edits the station's rule, or a default one. The user's rules must already be loaded. */
export function useAlertForm(stationCode: string): AlertForm {
  const { t } = useTranslation("alerts");
  const language = useLanguage();
  const reading = useLatestReading(stationCode);
  const permission = useNotificationPermission();
  const saveRule = useSaveAlertRule();
  const timeZone = getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE;
  const rule = useAlertRule(stationCode) ?? buildDefaultSettings(stationCode, reading, timeZone);

  const form = useFormik({
    initialValues: buildFormValues({ ...rule, timeZone }, reading, language),
    validationSchema: alertSettingsSchema,
    onSubmit: (values) => saveRule.mutate(parseFormValues(values), { onSuccess: handleSaved }),
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty);

  function handleSaved({ enabled }: AlertSettings): void {
    disableGuard();
    closeScreen();
    showToast(t(enabled ? "form.saved" : "form.savedOff"));
    if (enabled && permission.status === "undetermined") void permission.requestPermission();
  }

  return { form, isSaving: saveRule.isPending, saveError: saveRule.error };
}
