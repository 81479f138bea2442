import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { CodeStep } from "@/account/components/CodeStep";
import { CredentialsStep } from "@/account/components/CredentialsStep";
import type { SentCode } from "@/account/hooks/useCredentialsForm";
import { useUserId } from "@/account/session";
import { closeScreen } from "@/ui/layout/closeScreen";

/** On success, returns to the previous screen if `shouldReturn`, and otherwise opens Stations. */
export function SignInScreen({ shouldReturn }: { shouldReturn: boolean }): ReactNode {
  const isSignedIn = useUserId() !== null;
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [initialEmail, setInitialEmail] = useState("");

  // Waits for the session, so that the gated action on the previous screen finds it.
  useEffect(() => {
    if (!isSignedIn) return;
    if (shouldReturn) closeScreen();
    else router.dismissTo("/");
  }, [isSignedIn, shouldReturn]);

  if (!sentCode) return <CredentialsStep initialEmail={initialEmail} onCodeSent={setSentCode} />;
  return (
    <CodeStep
      {...sentCode}
      onEditEmail={() => {
        setInitialEmail(sentCode.email);
        setSentCode(null);
      }}
    />
  );
}
