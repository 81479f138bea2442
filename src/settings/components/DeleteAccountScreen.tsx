import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccess } from "@/premium/hooks/useAccess";
import { useServices } from "@/services/AppServices";
import { useDeleteAccount } from "@/settings/hooks/useDeleteAccount";
import { RowGroup } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { Section } from "@/ui/content/Section";
import { Button } from "@/ui/controls/Button";
import { Banner, ErrorBanner } from "@/ui/feedback/Banner";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

const DATA_CATEGORIES = [
  { name: "favourites", icon: "star" },
  { name: "catches", icon: "fish" },
  { name: "positions", icon: "map" },
  { name: "reports", icon: "warning" },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { dialogs } = useServices();
  const access = useAccess();
  const { mutate, isPending, error } = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("deletion.question"),
      message: t("deletion.warning"),
      confirmLabel: t("common:actions.delete"),
      cancelLabel: t("common:actions.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="destructive"
        label={t("deletion.action")}
        isLoading={isPending}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <ScrollScreen title={t("deletion.title")} footer={footer}>
      {access === "premium" && (
        <Banner icon="card-outline" tone="warning" message={t("deletion.subscription")} />
      )}
      <Section title={t("deletion.heading")}>
        <RowGroup>
          {DATA_CATEGORIES.map(({ name, icon }) => (
            <Row key={name} icon={icon} iconColor="error" title={t(`deletion.data.${name}`)} />
          ))}
        </RowGroup>
      </Section>
      <Note>{t("deletion.note")}</Note>
    </ScrollScreen>
  );
}
