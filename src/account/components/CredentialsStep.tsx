import { FormikProvider } from "formik";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { FormIntroduction } from "@/account/components/FormIntroduction";
import { LegalConsent } from "@/account/components/LegalConsent";
import { PasswordField } from "@/account/components/PasswordField";
import { type SentCode, useCredentialsForm } from "@/account/hooks/useCredentialsForm";
import { Button } from "@/ui/controls/Button";
import { SegmentedControl } from "@/ui/controls/SegmentedControl";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { TextField } from "@/ui/forms/TextField";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

type Props = { initialEmail: string; onCodeSent(sentCode: SentCode): void };

export function CredentialsStep({ initialEmail, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const passwordInput = useRef<TextInput>(null);
  const { form, method, selectMethod, isPending, error } = useCredentialsForm(
    initialEmail,
    onCodeSent,
  );
  const hasPassword = method === "password";

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t(hasPassword ? "common:actions.signIn" : "code.request")}
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <ScrollScreen title="" footer={footer}>
        {method === "newPassword" ? (
          <FormIntroduction
            icon="key"
            title={t("newPassword.title")}
            message={t("newPassword.message")}
          />
        ) : (
          <>
            <FormIntroduction icon="water" title={t("title")} message={t("message")} />
            <SegmentedControl
              label={t("method")}
              options={[
                { value: "code", label: t("code.option") },
                { value: "password", label: t("password.option") },
              ]}
              value={method}
              onChange={selectMethod}
            />
          </>
        )}
        <TextField
          name="email"
          label={t("email.label")}
          hint={method === "code" ? t("email.hint") : undefined}
          errorMessage={t("email.error")}
          placeholder={t("email.placeholder")}
          inputMode="email"
          autoComplete="email"
          textContentType={hasPassword ? "username" : "emailAddress"}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={hasPassword ? "next" : "send"}
          submitBehavior="submit"
          onSubmitEditing={hasPassword ? () => passwordInput.current?.focus() : form.submitForm}
        />
        {hasPassword && (
          <>
            <PasswordField
              ref={passwordInput}
              name="password"
              label={t("password.label")}
              errorMessage={t("password.error")}
              autoComplete="current-password"
              onSubmitEditing={form.submitForm}
            />
            <Button
              variant="link"
              label={t("newPassword.open")}
              onPress={() => selectMethod("newPassword")}
            />
          </>
        )}
        {method === "newPassword" && (
          <Button
            variant="link"
            label={t("newPassword.cancel")}
            onPress={() => selectMethod("password")}
          />
        )}
        {!hasPassword && <LegalConsent />}
      </ScrollScreen>
    </FormikProvider>
  );
}
