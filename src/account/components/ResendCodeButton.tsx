import { millisecondsInSecond } from "date-fns/constants";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useRequestCode } from "@/account/hooks/useRequestCode";
import { Button } from "@/ui/controls/Button";
import { Banner, ErrorBanner } from "@/ui/feedback/Banner";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";

/** Each code invalidates the previous one, so repeated taps would outrun the e-mails. */
const RESEND_INTERVAL_MS = 30 * millisecondsInSecond;

type Props = { email: string; onSent(): void };

export function ResendCodeButton({ email, onSent }: Props): ReactNode {
  const { t } = useTranslation("account");
  const { mutate, reset, isPending, isSuccess, error } = useRequestCode();

  useAnnouncement(isSuccess ? t("code.resent") : undefined);
  useEffect(() => {
    if (!isSuccess) return;
    const timer = setTimeout(reset, RESEND_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  if (isSuccess)
    return <Banner icon="checkmark-circle" tone="success" message={t("code.resent")} />;
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="link"
        label={t("code.resend")}
        isLoading={isPending}
        onPress={() => mutate(email, { onSuccess: onSent })}
      />
    </>
  );
}
