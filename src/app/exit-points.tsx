import type { ReactNode } from "react";

import { ExitPointsScreen } from "@/exitPoints/components/ExitPointsScreen";

export default function ExitPointsRoute(): ReactNode {
  return <ExitPointsScreen />;
}
