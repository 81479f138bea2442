import { focusManager } from "@tanstack/react-query";
import { identity } from "es-toolkit";
import { useSyncExternalStore } from "react";

const TICK_MS = 15_000;

function getLastTickTime(): number {
  return Math.floor(Date.now() / TICK_MS) * TICK_MS;
}

/** Calls `onTick` at each tick while the app is in the foreground. */
function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function handleTick(): void {
    clearTimeout(timer);
    if (!focusManager.isFocused()) return;
    timer = setTimeout(handleTick, TICK_MS - (Date.now() % TICK_MS));
    onTick();
  }
  handleTick();
  const unsubscribeFromFocus = focusManager.subscribe(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Returns a value derived from the time, and re-renders only when that value changes. */
export function useClockSelector<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getLastTickTime()));
}

/** Returns the time in epoch milliseconds, in steps of 15 s. */
export function useNow(): number {
  return useClockSelector(identity);
}
