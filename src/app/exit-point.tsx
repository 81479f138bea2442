import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { positionSchema } from "@/domain/geo/position";
import { ExitPointSheet } from "@/exitPoints/components/ExitPointSheet";

export default function ExitPointRoute(): ReactNode {
  const { id, ...coordinates } = useLocalSearchParams<{
    id?: string;
    lat?: string;
    lon?: string;
  }>();
  const position = positionSchema.isValidSync(coordinates)
    ? positionSchema.cast(coordinates)
    : null;
  return <ExitPointSheet id={id} position={position} />;
}
