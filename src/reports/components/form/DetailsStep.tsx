import type { UseQueryResult } from "@tanstack/react-query";
import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_REPORT_NOTE_LENGTH } from "@/domain/reports/report";
import type { Fix } from "@/location/fix";
import type { PhotoPicker } from "@/photos/usePhotoPicker";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { EmergencyAdvice } from "@/reports/components/form/EmergencyAdvice";
import { PhotoField } from "@/reports/components/form/PhotoField";
import { PositionField } from "@/reports/components/form/PositionField";
import { ReviewButton } from "@/reports/components/form/ReviewButton";
import { TypeField } from "@/reports/components/form/TypeField";
import type { ReportFormValues } from "@/reports/reportForm";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Toggle } from "@/ui/controls/Toggle";
import { TextField } from "@/ui/forms/TextField";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

type Props = { picker: PhotoPicker; fixQuery: UseQueryResult<Fix | null> };

export function DetailsStep({ picker, fixQuery }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const { values, setFieldValue } = useFormikContext<ReportFormValues>();
  return (
    <ScrollScreen title={t("form.title")} footer={<ReviewButton fixQuery={fixQuery} />}>
      <LapsedBanner />
      <PhotoField picker={picker} />
      <TypeField />
      <EmergencyAdvice type={values.type} />
      <PositionField fixQuery={fixQuery} />
      <TextField
        name="note"
        label={t("form.note")}
        placeholder={t("form.notePlaceholder")}
        hint={`${values.note.length} / ${MAX_REPORT_NOTE_LENGTH}`}
        errorMessage={t("form.noteTooLong", { maxLength: MAX_REPORT_NOTE_LENGTH })}
        multiline
      />
      <RowGroup>
        <Row
          title={t("form.shareEmail")}
          subtitle={t("form.shareEmailHint")}
          accessory={
            <Toggle
              label={t("form.shareEmail")}
              value={values.sharesEmail}
              onChange={(value) => setFieldValue("sharesEmail", value)}
            />
          }
        />
      </RowGroup>
    </ScrollScreen>
  );
}
