import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useCatches } from "@/catches/hooks/useCatches";
import type { CatchItem } from "@/catches/localCatch";
import { closeScreen } from "@/ui/layout/closeScreen";

/**
 * Returns the catch `id`. Once it is deleted or discarded, closes the screen and keeps returning its
 * last state, for the closing transition.
 */
export function useDisplayedCatch(id: string): {
  record: CatchItem | undefined;
  query: UseQueryResult;
} {
  const { catches, query } = useCatches();
  const currentRecord = catches.find((item) => item.id === id);
  const [record, setRecord] = useState(currentRecord);
  if (currentRecord && currentRecord !== record) setRecord(currentRecord);

  const shouldClose = useIsFocused() && record !== undefined && currentRecord === undefined;
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);

  return { record, query };
}
