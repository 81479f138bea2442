import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DistressScreen } from "@/sos/components/DistressScreen";

export default function DistressRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DistressScreen key={id} alertId={id} />;
}
