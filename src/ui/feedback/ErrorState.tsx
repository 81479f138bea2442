import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/i18n/useErrorMessage";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { useIsOnline } from "@/ui/hooks/useIsOnline";

type Props = { error: unknown; onRetry(): void };

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
      title={t(isOnline ? "loadFailed" : "offline.title")}
      message={getErrorMessage(error)}
      action={{ label: t("actions.retry"), onPress: onRetry }}
    />
  );
}
