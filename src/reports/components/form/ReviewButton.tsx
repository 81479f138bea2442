import type { UseQueryResult } from "@tanstack/react-query";
import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isPhotoExpired } from "@/domain/reports/report";
import type { Fix } from "@/location/fix";
import { useAccess } from "@/premium/hooks/useAccess";
import type { ReportFormValues } from "@/reports/reportForm";
import { Button } from "@/ui/controls/Button";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { useClockSelector } from "@/ui/hooks/useNow";
import { Text } from "@/ui/Text";

/** Leads to the confirmation, and names what prevents it, since that field may be off screen. */
export function ReviewButton({ fixQuery }: { fixQuery: UseQueryResult<Fix | null> }): ReactNode {
  const { t } = useTranslation("reports");
  const { values, errors, submitCount, submitForm } = useFormikContext<ReportFormValues>();
  const isPremium = useAccess() === "premium";
  const { takenAt } = values;
  const isExpired = useClockSelector((now) => takenAt !== null && isPhotoExpired(takenAt, now));

  function getProblemText(): string | undefined {
    if (submitCount > 0 && errors.photoId) return t("form.problems.photo");
    if (submitCount > 0 && errors.type) return t("form.problems.type");
    if (errors.note) return t("form.problems.note");
    if (isExpired) return t("form.problems.expiredPhoto");
    if (fixQuery.data === null && !fixQuery.isFetching) return t("form.problems.position");
  }

  const problemText = getProblemText();
  useAnnouncement(problemText);
  return (
    <>
      {problemText !== undefined && (
        <Text variant="secondary" color="error" style={styles.problem}>
          {problemText}
        </Text>
      )}
      <Button
        label={t("form.review")}
        isLoading={fixQuery.isFetching}
        isDisabled={!isPremium || isExpired || fixQuery.data === null}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({ problem: { textAlign: "center" } });
