import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAlertRules } from "@/alerts/hooks/useAlertRules";
import { PremiumGate } from "@/premium/components/PremiumGate";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

type Props = { title: string; children: ReactNode };

/** Renders an alert screen once the rules are loaded, which needs a premium or lapsed user. */
export function AlertsGate({ title, children }: Props): ReactNode {
  const { t } = useTranslation("alerts");
  const { data: rules, error, refetch } = useAlertRules();
  if (rules) return children;

  return (
    <ScrollScreen title={title}>
      <PremiumGate icon="notifications-outline" title={t("gate.title")} message={t("gate.message")}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonCards cardHeight={120} />
        )}
      </PremiumGate>
    </ScrollScreen>
  );
}
