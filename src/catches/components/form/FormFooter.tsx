import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CatchFormValues } from "@/catches/formValues";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useAccess } from "@/premium/hooks/useAccess";
import { Button } from "@/ui/controls/Button";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Text } from "@/ui/Text";

const VALIDATED_FIELDS = [
  "species",
  "lengthCm",
  "weightG",
  "caughtAt",
  "position",
  "note",
] as const;

/** The Save button. It names the invalid fields, which may have scrolled out of view. */
export function FormFooter({ error, isSaving }: { error: unknown; isSaving: boolean }): ReactNode {
  const { t } = useTranslation(["catches", "common"]);
  const access = useAccess();
  const { errors, submitCount, submitForm } = useFormikContext<CatchFormValues>();
  const labels = VALIDATED_FIELDS.filter((name) => errors[name]).map((name) => t(`form.${name}`));
  const summary =
    submitCount > 0 && labels.length > 0
      ? t("form.check", { fields: labels.join(", ").toLowerCase() })
      : undefined;
  useAnnouncement(summary);

  if (access !== "premium") return <LapsedBanner message={t("lapsed")} />;
  return (
    <>
      <ErrorBanner error={error} />
      {summary && (
        <Text variant="secondary" color="error" style={styles.summary}>
          {summary}
        </Text>
      )}
      <Button label={t("common:actions.save")} isLoading={isSaving} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { textAlign: "center" } });
