import { useTranslation } from "react-i18next";

import { useExitPoints } from "@/exitPoints/hooks/useExitPoints";
import { openExitPoint } from "@/exitPoints/navigation";
import { PointLabel } from "@/mapTab/components/PointLabel";
import { isEntryRefused, type OutboxEntry } from "@/outbox/entry";
import type { MapMarker, PointLayer } from "@/services/map/MapViewProps";
import type { IconName } from "@/ui/Icon";
import { useColors } from "@/ui/theme";

function getIconName(entry: OutboxEntry | null): IconName {
  if (!entry) return "exit";
  return isEntryRefused(entry) ? "alert-circle" : "cloud-upload";
}

export function useExitPointLayer(): { layer: PointLayer; labels: MapMarker[] } {
  const { t } = useTranslation("exitPoints");
  const colors = useColors();
  const { exitPoints } = useExitPoints();
  return {
    layer: {
      id: "exitPoints",
      points: exitPoints,
      color: colors.success,
      outlineColor: colors.markerOutline,
      onPress: openExitPoint,
    },
    labels: exitPoints.map(({ id, label, lat, lon, entry }) => ({
      id,
      position: { lat, lon },
      anchor: "bottom",
      content: <PointLabel icon={getIconName(entry)} color="success" text={label} />,
      accessibilityLabel: t("marker", { label }),
      onPress: () => openExitPoint(id),
    })),
  };
}
