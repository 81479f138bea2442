import { useTranslation } from "react-i18next";

import { useExitPoints } from "@/exitPoints/hooks/useExitPoints";
import { openExitPoint } from "@/exitPoints/navigation";
import { PointLabel } from "@/mapTab/components/PointLabel";
import { isEntryRefused, type OutboxEntry } from "@/outbox/entry";
import type { MapMarker, PointLayer } from "@/services/map/MapViewProps";
import type { IconName } from "@/ui/Icon";
import { type ColorName, useColors } from "@/ui/theme";

function getAppearance(entry: OutboxEntry | null): { icon: IconName; color: ColorName } {
  if (entry && isEntryRefused(entry)) return { icon: "alert-circle", color: "textMuted" };
  return { icon: entry ? "cloud-upload" : "exit", color: "success" };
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
    // Newest first, so that a label is never hidden just after it was saved.
    labels: [...exitPoints].reverse().map(({ id, label, lat, lon, entry }) => ({
      id,
      position: { lat, lon },
      anchor: "bottom",
      content: <PointLabel {...getAppearance(entry)} text={label} />,
      accessibilityLabel: t("marker", { label }),
      onPress: () => openExitPoint(id),
    })),
  };
}
