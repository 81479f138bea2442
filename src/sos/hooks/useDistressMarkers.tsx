import { useTranslation } from "react-i18next";

import type { MapMarker } from "@/services/map/MapViewProps";
import { SosBadge } from "@/sos/components/SosBadge";
import { useReceivedAlerts } from "@/sos/hooks/useReceivedAlerts";
import { openDistressAlert } from "@/sos/openDistressAlert";

export function useDistressMarkers(): MapMarker[] {
  const { t } = useTranslation("distress");
  return useReceivedAlerts().alerts.map((alert) => ({
    id: `distress-${alert.id}`,
    position: alert.position,
    content: <SosBadge />,
    accessibilityLabel: t("needsHelp", { pseudonym: alert.senderPseudonym }),
    onPress: () => openDistressAlert(alert.id),
  }));
}
