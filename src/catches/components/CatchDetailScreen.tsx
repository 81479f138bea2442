import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { catchKind } from "@/catches/catchKind";
import { CatchHeading } from "@/catches/components/CatchHeading";
import { CatchMap } from "@/catches/components/CatchMap";
import { CatchUnavailable } from "@/catches/components/CatchUnavailable";
import { ConditionsSection } from "@/catches/components/ConditionsSection";
import { PhotoGallery } from "@/catches/components/PhotoGallery";
import { useCatches } from "@/catches/hooks/useCatches";
import { EntryNotice } from "@/outbox/components/EntryNotice";
import { useDisplayedRecord } from "@/outbox/hooks/useDisplayedRecord";
import { queueDeletion } from "@/outbox/outboxStore";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useAccess } from "@/premium/hooks/useAccess";
import { useServices } from "@/services/AppServices";
import { Card } from "@/ui/content/Card";
import { Section } from "@/ui/content/Section";
import { Button } from "@/ui/controls/Button";
import { IconButton } from "@/ui/controls/IconButton";
import { ErrorBanner } from "@/ui/feedback/Banner";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";
import { Text } from "@/ui/Text";

export function CatchDetailScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(["catches", "common"]);
  const { dialogs } = useServices();
  const canEdit = useAccess() === "premium";
  const { catches, query } = useCatches();
  const record = useDisplayedRecord(catches.find((item) => item.id === id));
  const deletion = useMutation({ mutationFn: () => queueDeletion(catchKind, id) });
  if (!record) return <CatchUnavailable query={query} />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("deletion.title"),
      message: t("deletion.message"),
      confirmLabel: t("common:actions.delete"),
      cancelLabel: t("common:actions.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const editButton = canEdit && (
    <IconButton
      icon="create-outline"
      variant="plain"
      label={t("common:actions.edit")}
      onPress={() => router.navigate({ pathname: "/catch/[id]/edit", params: { id } })}
    />
  );

  return (
    <ScrollScreen title={t("detail.title")} headerAction={editButton}>
      <LapsedBanner />
      {record.entry && <EntryNotice entry={record.entry} />}
      <PhotoGallery record={record} />
      <CatchHeading record={record} />
      {record.note !== null && (
        <Card>
          <Text selectable>{record.note}</Text>
        </Card>
      )}
      <ConditionsSection record={record} />
      <Section title={t("form.position")}>
        <CatchMap position={record} />
      </Section>
      <ErrorBanner error={deletion.error} />
      {canEdit && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("deletion.action")}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      )}
    </ScrollScreen>
  );
}
