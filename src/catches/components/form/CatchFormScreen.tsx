import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { catchKind } from "@/catches/catchKind";
import { FishFields } from "@/catches/components/form/FishFields";
import { FormFooter } from "@/catches/components/form/FormFooter";
import { PhotosField } from "@/catches/components/form/PhotosField";
import { PositionField } from "@/catches/components/form/PositionField";
import { StationField } from "@/catches/components/form/StationField";
import { TimeField } from "@/catches/components/form/TimeField";
import {
  buildNewValues,
  type CatchFormValues,
  convertToInput,
  convertToValues,
  selectEnteredValues,
  validateValues,
} from "@/catches/formValues";
import type { LocalCatch } from "@/catches/localCatch";
import { type CatchInput, MAX_CATCH_NOTE_LENGTH } from "@/domain/catches/catch";
import { useLanguage } from "@/i18n/language";
import { queueSave } from "@/outbox/outboxStore";
import type { RecoveredCapture } from "@/photos/captureRecovery";
import { usePhotoPicker } from "@/photos/usePhotoPicker";
import { PremiumGate } from "@/premium/components/PremiumGate";
import { TextField } from "@/ui/forms/TextField";
import { useUnsavedChangesGuard } from "@/ui/forms/useUnsavedChangesGuard";
import { closeScreen } from "@/ui/layout/closeScreen";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

function applyRecoveredCapture(
  values: CatchFormValues,
  capture: RecoveredCapture | null,
): CatchFormValues {
  if (!capture) return values;
  const restoredValues = { ...values, ...capture.formValues };
  return { ...restoredValues, photoIds: [...restoredValues.photoIds, ...capture.photoIds] };
}

/** Edits `record`, or adds a catch without one. */
export function CatchFormScreen({ record }: { record?: LocalCatch }): ReactNode {
  const { t } = useTranslation("catches");
  const language = useLanguage();
  const picker = usePhotoPicker(
    record ? { pathname: "/catch/[id]/edit", params: { id: record.id } } : "/catch/new",
  );
  const [pristineValues] = useState(() =>
    record ? convertToValues(record, language) : buildNewValues(randomUUID(), Date.now()),
  );
  const saving = useMutation({ mutationFn: (input: CatchInput) => queueSave(catchKind, input) });
  const formik = useFormik({
    initialValues: applyRecoveredCapture(pristineValues, picker.recoveredCapture),
    validate: validateValues,
    onSubmit: saveValues,
  });
  const disableGuard = useUnsavedChangesGuard(
    !isEqual(selectEnteredValues(formik.values), pristineValues),
  );

  function saveValues(values: CatchFormValues): void {
    // Later than the edited version even if another phone's clock is ahead of this one.
    const editedAt = Math.max(Date.now(), (record?.editedAt ?? 0) + 1);
    saving.mutate(convertToInput(values, editedAt), {
      onSuccess() {
        disableGuard();
        closeScreen();
      },
    });
  }

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        title={t(record ? "form.editTitle" : "form.newTitle")}
        footer={<FormFooter error={saving.error} isSaving={saving.isPending || saving.isSuccess} />}
      >
        <PremiumGate icon="fish" title={t("gate.title")} message={t("gate.message")}>
          <PhotosField picker={picker} savedPhotos={record?.photos ?? []} />
          <FishFields />
          <TimeField />
          <PositionField />
          <StationField />
          <TextField
            name="note"
            label={t("form.note")}
            placeholder={t("form.notePlaceholder")}
            errorMessage={t("form.noteError", { max: MAX_CATCH_NOTE_LENGTH })}
            multiline
          />
        </PremiumGate>
      </ScrollScreen>
    </FormikProvider>
  );
}
