import type { ReactNode } from "react";

import type { Fix } from "@/location/fix";
import { usePositionText } from "@/sos/hooks/usePositionText";
import { Row } from "@/ui/content/Row";

export function PositionRow({ position }: { position: Omit<Fix, "time"> }): ReactNode {
  const { coordinates, accuracy } = usePositionText(position);
  return <Row icon="location" title={coordinates} subtitle={accuracy ?? undefined} />;
}
