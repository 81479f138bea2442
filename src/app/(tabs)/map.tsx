import type { ReactNode } from "react";

import { MapScreen } from "@/mapTab/components/MapScreen";

export default function MapRoute(): ReactNode {
  return <MapScreen />;
}
