import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Position } from "@/domain/geo/position";
import { MapCard } from "@/map/components/MapCard";
import { PinMarker } from "@/map/components/PinMarker";
import { getEnclosingRegion } from "@/map/region";
import type { MapMarker } from "@/services/map/MapViewProps";

export function buildCatchMarker({ lat, lon }: Position, accessibilityLabel: string): MapMarker {
  return {
    id: "catch",
    position: { lat, lon },
    anchor: "bottom",
    content: <PinMarker icon="fish" color="primary" />,
    accessibilityLabel,
  };
}

export function CatchMap({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation("catches");
  const marker = buildCatchMarker(position, t("position.marker"));
  return <MapCard region={getEnclosingRegion([marker.position])} markers={[marker]} />;
}
