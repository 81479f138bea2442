import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { closeScreen } from "@/ui/layout/closeScreen";

/**
 * Returns `currentRecord`. Once it is deleted or discarded, closes the screen and keeps returning its
 * last state, for the closing transition.
 */
export function useDisplayedRecord<Item extends object>(
  currentRecord: Item | undefined,
): Item | undefined {
  const [record, setRecord] = useState(currentRecord);
  if (currentRecord && currentRecord !== record) setRecord(currentRecord);

  const shouldClose = useIsFocused() && record !== undefined && currentRecord === undefined;
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);

  return record;
}
