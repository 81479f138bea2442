import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OutboxEntry } from "@/outbox/entry";
import { useEntryStatus } from "@/outbox/hooks/useEntryStatus";
import { getOutbox } from "@/outbox/outboxStore";
import { useServices } from "@/services/AppServices";
import { Card } from "@/ui/content/Card";
import { Button } from "@/ui/controls/Button";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { IconTile } from "@/ui/Icon";
import { Text } from "@/ui/Text";

/** Explains why a record is still on the phone. A refused entry can be retried or discarded. */
export function EntryNotice({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation(["outbox", "common", "errors"]);
  const { dialogs } = useServices();
  const status = useEntryStatus(entry);
  const refusalReason = status === "refused" ? entry.errorReason : null;
  const discarding = useMutation({
    async mutationFn() {
      const isConfirmed = await dialogs.requestConfirmation({
        title: t("discard.title"),
        message: t(entry.input ? "discard.saveMessage" : "discard.deletionMessage"),
        confirmLabel: t("discard.action"),
        cancelLabel: t("common:actions.cancel"),
        isDestructive: true,
      });
      if (isConfirmed) await getOutbox().removeEntry(entry);
    },
  });

  return (
    <Card>
      <View style={styles.heading}>
        {refusalReason ? (
          <IconTile name="alert-circle" color="error" />
        ) : (
          <IconTile name="cloud-upload-outline" color="textMuted" />
        )}
        <View style={styles.labels}>
          <Text variant="bodyStrong">
            {t(refusalReason && !entry.input ? "deletionRefused" : `status.${status}`)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {refusalReason ? t(`errors:${refusalReason}`) : t("savedOnPhone")}
          </Text>
        </View>
      </View>
      <ErrorBanner error={discarding.error} />
      {refusalReason && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t("common:actions.retry")}
            onPress={() => getOutbox().retryEntry(entry)}
            style={styles.action}
          />
          <Button
            variant="destructive"
            label={t("discard.action")}
            onPress={discarding.mutate}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: 12 },
  labels: { flex: 1, gap: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 12 },
});
