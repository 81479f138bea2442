import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openSignInAndReturn } from "@/account/openSignIn";
import { useUserId } from "@/account/session";
import type { DistressAlertDetail } from "@/domain/sos/distressAlert";
import { isAlertUnavailable } from "@/sos/hooks/useDistressAlert";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";

type Props = { endedAlert: DistressAlertDetail | undefined; error: Error | null; onRetry(): void };

/** Explains why there is no active alert to show. */
export function DistressFallback({ endedAlert, error, onRetry }: Props): ReactNode {
  const { t } = useTranslation(["distress", "common"]);

  if (useUserId() === null) {
    return (
      <EmptyState
        icon="help-buoy-outline"
        title={t("signedOut.title")}
        message={t("signedOut.message")}
        action={{ label: t("common:actions.signIn"), onPress: openSignInAndReturn }}
      />
    );
  }
  if (endedAlert) {
    const state = endedAlert.state === "resolved" ? "resolved" : "expired";
    return (
      <EmptyState
        icon={state === "resolved" ? "close-circle-outline" : "time-outline"}
        title={t(`ended.${state}.title`)}
        message={t(`ended.${state}.message`, { pseudonym: endedAlert.senderPseudonym })}
      />
    );
  }
  if (isAlertUnavailable(error)) {
    return (
      <EmptyState
        icon="help-buoy-outline"
        title={t("unavailable.title")}
        message={t("unavailable.message")}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <SkeletonCards cardHeight={180} cardCount={2} />
  );
}
