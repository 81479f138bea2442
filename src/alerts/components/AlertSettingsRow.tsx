import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAlertSummary } from "@/alerts/hooks/useAlertStatus";
import { openAlertSettings } from "@/alerts/openAlertSettings";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";

/** Links a station to its alert settings, which present the feature to a user without premium. */
export function AlertSettingsRow({ stationCode }: { stationCode: string }): ReactNode {
  const { t } = useTranslation("alerts");
  const summary = useAlertSummary(stationCode);
  return (
    <RowGroup>
      <Row
        icon="notifications"
        title={t("settingsTitle")}
        subtitle={summary ?? t("invitation")}
        onPress={() => openAlertSettings(stationCode)}
      />
    </RowGroup>
  );
}
