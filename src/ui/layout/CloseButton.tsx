import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/ui/controls/IconButton";
import { closeScreen } from "@/ui/layout/closeScreen";

export function CloseButton({ variant }: { variant?: "plain" }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="close" variant={variant} label={t("actions.close")} onPress={closeScreen} />
  );
}
