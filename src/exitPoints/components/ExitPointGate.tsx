import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PremiumGate } from "@/premium/components/PremiumGate";

/** Only a link brings a signed-out or free user to an exit point screen. */
export function ExitPointGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation("exitPoints");
  return (
    <PremiumGate icon="exit" title={t("listTitle")} message={t("empty.message")}>
      {children}
    </PremiumGate>
  );
}
