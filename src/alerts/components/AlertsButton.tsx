import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/ui/controls/IconButton";

export function AlertsButton(): ReactNode {
  const { t } = useTranslation("alerts");
  return (
    <IconButton
      icon="notifications-outline"
      label={t("title")}
      onPress={() => router.navigate("/alerts")}
    />
  );
}
