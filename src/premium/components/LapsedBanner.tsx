import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccess } from "@/premium/hooks/useAccess";
import { openPaywall } from "@/premium/openPaywall";
import { Banner } from "@/ui/feedback/Banner";

/** Offers renewal to a lapsed user. Renders nothing for anyone else. */
export function LapsedBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useAccess() !== "lapsed") return null;

  return (
    <Banner
      icon="lock-closed-outline"
      tone="warning"
      message={message ?? t("access.lapsed")}
      action={{ label: t("access.renew"), onPress: openPaywall }}
    />
  );
}
