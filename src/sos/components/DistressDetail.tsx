import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ActiveDistressAlert } from "@/domain/sos/distressAlert";
import { LocationNotice } from "@/location/LocationNotice";
import { useLiveFix } from "@/location/useLiveFix";
import { MapCard } from "@/map/components/MapCard";
import { UserMarker } from "@/map/components/UserMarker";
import { getEnclosingRegion } from "@/map/region";
import type { MapMarker } from "@/services/map/MapViewProps";
import { DistressSummary } from "@/sos/components/DistressSummary";
import { PositionReadout } from "@/sos/components/PositionReadout";
import { SosBadge } from "@/sos/components/SosBadge";
import { Card } from "@/ui/content/Card";
import { Banner } from "@/ui/feedback/Banner";

export function DistressDetail({ alert }: { alert: ActiveDistressAlert }): ReactNode {
  const { t } = useTranslation(["distress", "map"]);
  const fix = useLiveFix();
  const markers: MapMarker[] = compact([
    fix && {
      id: "user",
      position: fix,
      content: <UserMarker />,
      accessibilityLabel: t("map:markers.user"),
    },
    {
      id: "sender",
      position: alert.position,
      content: <SosBadge />,
      accessibilityLabel: alert.senderPseudonym,
    },
  ]);

  return (
    <>
      <DistressSummary alert={alert} fix={fix} />
      <Banner icon="warning" tone="warning" message={t("safety")} />
      <MapCard
        region={getEnclosingRegion(markers.map(({ position }) => position))}
        markers={markers}
      />
      <LocationNotice message={t("permission")} />
      <Card>
        <PositionReadout title={t("positionTitle")} position={alert.position} />
      </Card>
    </>
  );
}
