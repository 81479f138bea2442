import { noop } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/account/hooks/useAccount";
import { useAccess } from "@/premium/hooks/useAccess";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";
import type { IconName } from "@/ui/Icon";

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

/** Renders `children` for premium and lapsed users, and presents the feature to everyone else. */
export function PremiumGate({ children, ...presentation }: Props): ReactNode {
  const { t } = useTranslation();
  const access = useAccess();
  const { error, refetch } = useAccount();
  const unlockFeature = useGatedAction("premium", noop);

  if (access === "premium" || access === "lapsed") return children;
  if (access === "unknown") {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonCards cardHeight={120} />
    );
  }
  const label = t(access === "signed-out" ? "actions.signIn" : "access.upgrade");
  return <EmptyState {...presentation} action={{ label, onPress: unlockFeature }} />;
}
