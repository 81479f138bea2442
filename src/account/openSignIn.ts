import { router } from "expo-router";

/** Opens Sign-in on behalf of a gated feature: on success it returns to the current screen. */
export function openSignInAndReturn(): void {
  router.navigate({ pathname: "/sign-in", params: { shouldReturn: "true" } });
}
