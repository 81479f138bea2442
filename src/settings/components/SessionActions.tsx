import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useErrorMessage } from "@/i18n/useErrorMessage";
import { outboxStore } from "@/outbox/outboxStore";
import { useServices } from "@/services/AppServices";
import { deletionStore } from "@/settings/deletionStore";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { showToast } from "@/ui/feedback/Toast";
import { useColors } from "@/ui/theme";

export function SessionActions(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { auth, dialogs } = useServices();
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const signOut = useMutation({
    mutationFn() {
      // The end of this session must not count as the success of an earlier deletion request.
      deletionStore.request = null;
      return auth.signOut();
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  async function confirmSignOut(): Promise<void> {
    const count = outboxStore.state.entries.length;
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("signOut.question"),
      message: count > 0 ? t("signOut.unsent", { count }) : t("signOut.message"),
      confirmLabel: t("signOut.action"),
      cancelLabel: t("common:actions.cancel"),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <RowGroup>
      <Row
        icon="log-out"
        title={t("signOut.action")}
        accessory={signOut.isPending ? <ActivityIndicator color={colors.primary} /> : null}
        onPress={signOut.isPending ? undefined : confirmSignOut}
      />
      <Row
        icon="trash"
        iconColor="error"
        title={t("deletion.title")}
        titleColor="error"
        onPress={() => router.navigate("/settings/delete-account")}
      />
    </RowGroup>
  );
}
