import type { ReactNode } from "react";

import { CatchUnavailable } from "@/catches/components/CatchUnavailable";
import { CatchFormScreen } from "@/catches/components/form/CatchFormScreen";
import { useCatches } from "@/catches/hooks/useCatches";

export function EditCatchScreen({ id }: { id: string }): ReactNode {
  const { catches, query } = useCatches();
  const record = catches.find((item) => item.id === id);
  return record ? <CatchFormScreen record={record} /> : <CatchUnavailable query={query} />;
}
