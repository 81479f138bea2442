import { useMutation } from "@tanstack/react-query";
import { FormikProvider, useFormik } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { exitPointSchema, MAX_LABEL_LENGTH } from "@/domain/exitPoints/exitPoint";
import type { Position } from "@/domain/geo/position";
import { exitPointKind } from "@/exitPoints/exitPointKind";
import { queueDeletion, queueSave } from "@/outbox/outboxStore";
import { useServices } from "@/services/AppServices";
import { Button } from "@/ui/controls/Button";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { TextField } from "@/ui/forms/TextField";
import { useUnsavedChangesGuard } from "@/ui/forms/useUnsavedChangesGuard";
import { closeScreen } from "@/ui/layout/closeScreen";

const formSchema = exitPointSchema.pick(["label"]);

type Props = {
  id: string;
  /** The form can be filled in while this is null, but not saved. */
  position: Position | null;
  /** Omitted for a new exit point. */
  savedLabel?: string;
  /** Shown between the field and the buttons. */
  children: ReactNode;
};

export function ExitPointForm({ id, position, savedLabel, children }: Props): ReactNode {
  const { t } = useTranslation(["exitPoints", "common"]);
  const { dialogs } = useServices();
  const saving = useMutation({ mutationFn: saveExitPoint });
  const deletion = useMutation({ mutationFn: deleteExitPoint });
  const form = useFormik({
    initialValues: { label: savedLabel ?? "" },
    enableReinitialize: true,
    validationSchema: formSchema,
    onSubmit: ({ label }, { setSubmitting }) =>
      saving.mutate(label, { onError: () => setSubmitting(false) }),
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty, { isInSheet: true });

  async function saveExitPoint(label: string): Promise<void> {
    const input = exitPointSchema.cast({ ...position, id, label }, { stripUnknown: true });
    await queueSave(exitPointKind, input);
    disableGuard();
    closeScreen();
  }

  async function deleteExitPoint(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("deletion.title"),
      message: t("deletion.message", { label: savedLabel }),
      confirmLabel: t("common:actions.delete"),
      cancelLabel: t("common:actions.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await queueDeletion(exitPointKind, id);
    disableGuard();
    closeScreen();
  }

  return (
    <FormikProvider value={form}>
      <TextField
        name="label"
        label={t("form.label")}
        placeholder={t("form.placeholder")}
        errorMessage={t("form.labelError", { maxLength: MAX_LABEL_LENGTH })}
        autoFocus={savedLabel === undefined}
        returnKeyType="done"
      />
      {children}
      <ErrorBanner error={saving.error ?? deletion.error} />
      <Button
        label={t("common:actions.save")}
        onPress={form.handleSubmit}
        isLoading={form.isSubmitting || saving.isSuccess}
        isDisabled={position === null}
      />
      {savedLabel !== undefined && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("common:actions.delete")}
          onPress={deletion.mutate}
          isDisabled={deletion.isPending}
        />
      )}
    </FormikProvider>
  );
}
