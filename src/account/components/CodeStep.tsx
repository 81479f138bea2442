import { FormikProvider } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormIntroduction } from "@/account/components/FormIntroduction";
import { PasswordField } from "@/account/components/PasswordField";
import { ResendCodeButton } from "@/account/components/ResendCodeButton";
import { useCodeForm } from "@/account/hooks/useCodeForm";
import type { SentCode } from "@/account/hooks/useCredentialsForm";
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@/domain/account/credentials";
import { Button } from "@/ui/controls/Button";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { TextField } from "@/ui/forms/TextField";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

const PASSWORD_LENGTHS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

type Props = SentCode & { onEditEmail?(): void; onSuccess?(): void };

export function CodeStep({ email, shouldSetPassword, onEditEmail, onSuccess }: Props): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const { form, isPending, error, clearCode } = useCodeForm(email, shouldSetPassword, onSuccess);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t(shouldSetPassword ? "newPassword.save" : "common:actions.signIn")}
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <ScrollScreen title="" footer={footer}>
        <FormIntroduction
          icon="mail"
          title={t("code.title")}
          message={t("code.message")}
          email={email}
        />
        <TextField
          name="code"
          label={t("code.label")}
          hint={t("code.hint", { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
          errorMessage={t("code.error")}
          placeholder={"–".repeat(SIGN_IN_CODE_LENGTH)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        {shouldSetPassword && (
          <PasswordField
            name="newPassword"
            label={t("newPassword.label")}
            hint={t("newPassword.hint", PASSWORD_LENGTHS)}
            errorMessage={t("newPassword.error", PASSWORD_LENGTHS)}
            autoComplete="new-password"
            onSubmitEditing={form.submitForm}
          />
        )}
        <View>
          <ResendCodeButton email={email} onSent={clearCode} />
          {onEditEmail && <Button variant="link" label={t("email.edit")} onPress={onEditEmail} />}
        </View>
      </ScrollScreen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: 28,
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    letterSpacing: 8,
    textAlign: "center",
  },
});
