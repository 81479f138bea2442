import { router } from "expo-router";

/** Goes back, or to the first tab if a link opened the app on this screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
