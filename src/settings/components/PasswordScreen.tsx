import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CodeStep } from "@/account/components/CodeStep";
import { FormIntroduction } from "@/account/components/FormIntroduction";
import { useRequestCode } from "@/account/hooks/useRequestCode";
import { useSessionUser } from "@/account/session";
import { Card } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Button } from "@/ui/controls/Button";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { showToast } from "@/ui/feedback/Toast";
import { closeScreen } from "@/ui/layout/closeScreen";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation(["settings", "account"]);
  const user = useSessionUser();
  const { mutate, isPending, isSuccess, error } = useRequestCode();

  function handlePasswordSaved(): void {
    showToast(t("password.saved"));
    closeScreen();
  }

  if (!user) return null;
  if (isSuccess)
    return <CodeStep email={user.email} shouldSetPassword onSuccess={handlePasswordSaved} />;

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t("account:code.request")}
        isLoading={isPending}
        onPress={() => mutate(user.email)}
      />
    </>
  );
  return (
    <ScrollScreen title="" footer={footer}>
      <FormIntroduction
        icon="key"
        title={t("account:newPassword.title")}
        message={t("account:newPassword.message")}
        email={user.email}
      />
      <Card>
        <Note>{t("password.note")}</Note>
      </Card>
    </ScrollScreen>
  );
}
