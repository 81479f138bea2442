import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PremiumGate } from "@/premium/components/PremiumGate";

export function ReportsGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation("reports");
  return (
    <PremiumGate icon="warning-outline" title={t("gate.title")} message={t("gate.message")}>
      {children}
    </PremiumGate>
  );
}
