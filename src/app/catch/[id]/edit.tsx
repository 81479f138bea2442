import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditCatchScreen } from "@/catches/components/form/EditCatchScreen";

export default function EditCatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCatchScreen id={id} />;
}
