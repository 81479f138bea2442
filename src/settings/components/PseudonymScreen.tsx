import { useMutation } from "@tanstack/react-query";
import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccount, useSetAccount } from "@/account/hooks/useAccount";
import {
  MAX_PSEUDONYM_LENGTH,
  MIN_PSEUDONYM_LENGTH,
  pseudonymSchema,
} from "@/domain/account/pseudonym";
import { useServices } from "@/services/AppServices";
import { Note } from "@/ui/content/Note";
import { Button } from "@/ui/controls/Button";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { TextField } from "@/ui/forms/TextField";
import { useUnsavedChangesGuard } from "@/ui/forms/useUnsavedChangesGuard";
import { closeScreen } from "@/ui/layout/closeScreen";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

const LENGTHS = { min: MIN_PSEUDONYM_LENGTH, max: MAX_PSEUDONYM_LENGTH };

export function PseudonymScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { backend } = useServices();
  const { data: account } = useAccount();
  const setAccount = useSetAccount();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (values: { pseudonym: string }) => backend.call("updatePseudonym", values),
    onSuccess: setAccount,
  });
  const form = useFormik({
    initialValues: { pseudonym: account?.pseudonym ?? "" },
    validationSchema: pseudonymSchema,
    onSubmit(values) {
      if (!isPending) mutate(values);
    },
  });

  useUnsavedChangesGuard(form.dirty && !isSuccess);
  useEffect(() => {
    if (isSuccess) closeScreen();
  }, [isSuccess]);

  return (
    <FormikProvider value={form}>
      <ScrollScreen
        title={t("pseudonym.title")}
        footer={
          <Button
            label={t("common:actions.save")}
            isLoading={isPending}
            onPress={form.submitForm}
          />
        }
      >
        <TextField
          name="pseudonym"
          label={t("pseudonym.label")}
          hint={t("pseudonym.hint", LENGTHS)}
          errorMessage={t("pseudonym.error", LENGTHS)}
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
        <ErrorBanner error={error} />
        <Note>{t("pseudonym.note")}</Note>
      </ScrollScreen>
    </FormikProvider>
  );
}
