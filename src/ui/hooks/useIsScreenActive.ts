import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Returns true while the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isInForeground = useIsInForeground();
  return useIsFocused() && isInForeground;
}
