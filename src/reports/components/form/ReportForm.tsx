import { isEqual } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";

import { reportDetailsSchema } from "@/domain/reports/report";
import { usePhotoPicker } from "@/photos/usePhotoPicker";
import { ConfirmationStep } from "@/reports/components/form/ConfirmationStep";
import { DetailsStep } from "@/reports/components/form/DetailsStep";
import { usePhotoFix } from "@/reports/hooks/usePhotoFix";
import {
  buildInitialValues,
  EMPTY_FORM_VALUES,
  type ReportDraft,
  type ReportFormValues,
} from "@/reports/reportForm";
import { useUnsavedChangesGuard } from "@/ui/forms/useUnsavedChangesGuard";

export function ReportForm(): ReactNode {
  const picker = usePhotoPicker("/reports/new");
  const [id] = useState(() => randomUUID());
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useFormik<ReportFormValues>({
    initialValues: buildInitialValues(picker.recoveredCapture),
    validationSchema: reportDetailsSchema,
    onSubmit: async () => setIsConfirming(true),
  });
  const fixQuery = usePhotoFix(form.values.photoId);
  // Formik's `dirty` would miss the values recovered after an interrupted capture.
  useUnsavedChangesGuard(!isConfirming && !isEqual(form.values, EMPTY_FORM_VALUES));

  if (isConfirming && fixQuery.data) {
    const { lat, lon, accuracyMetres } = fixQuery.data;
    const draft: ReportDraft = {
      ...reportDetailsSchema.cast(form.values),
      id,
      lat,
      lon,
      accuracyMetres,
    };
    return <ConfirmationStep draft={draft} onEdit={() => setIsConfirming(false)} />;
  }
  return (
    <FormikProvider value={form}>
      <DetailsStep picker={picker} fixQuery={fixQuery} />
    </FormikProvider>
  );
}
