import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Position } from "@/domain/geo/position";
import { useFormatters } from "@/i18n/useFormatters";
import { useLiveFix } from "@/location/useLiveFix";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";

/** The coordinates of an exit point, with its live distance and bearing. */
export function PositionCard({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation("exitPoints");
  const { formatCoordinates, formatDirection } = useFormatters();
  const fix = useLiveFix();
  return (
    <RowGroup>
      <Row
        icon="exit"
        iconColor="success"
        title={formatCoordinates(position)}
        subtitle={
          fix ? t("position.fromUser", { direction: formatDirection(fix, position) }) : undefined
        }
      />
    </RowGroup>
  );
}
