import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLiveFix } from "@/location/useLiveFix";
import { AlertForm } from "@/sos/components/AlertForm";
import { AlertSection } from "@/sos/components/AlertSection";
import { EmergencyCallButton } from "@/sos/components/EmergencyCallButton";
import { PositionSection } from "@/sos/components/PositionSection";
import { useSendAlert } from "@/sos/hooks/useSendAlert";
import { useSentAlert } from "@/sos/hooks/useSentAlert";
import { Note } from "@/ui/content/Note";
import { SheetScreen } from "@/ui/layout/SheetScreen";

export function SosSheet(): ReactNode {
  const { t } = useTranslation("sos");
  const fix = useLiveFix();
  const sentAlert = useSentAlert();
  const sendAlert = useSendAlert(fix ?? null);
  const [isConfirming, setIsConfirming] = useState(false);

  function sendNewAlert(message: string): void {
    sendAlert(randomUUID(), message);
    setIsConfirming(false);
  }

  return (
    <SheetScreen title={t("title")}>
      <EmergencyCallButton isLarge />
      {isConfirming ? (
        <AlertForm onSend={sendNewAlert} onCancel={() => setIsConfirming(false)} />
      ) : (
        <>
          <PositionSection fix={fix} />
          <AlertSection {...sentAlert} onStart={() => setIsConfirming(true)} onRetry={sendAlert} />
        </>
      )}
      <Note>{t("disclaimer")}</Note>
    </SheetScreen>
  );
}
