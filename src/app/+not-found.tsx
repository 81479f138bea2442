import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/feedback/EmptyState";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title="">
      <EmptyState
        icon="compass-outline"
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </ScrollScreen>
  );
}
