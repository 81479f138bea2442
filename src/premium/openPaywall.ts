import { router } from "expo-router";

/** Unlike `push`, `navigate` opens one screen for a double tap. */
export function openPaywall(): void {
  router.navigate("/paywall");
}
