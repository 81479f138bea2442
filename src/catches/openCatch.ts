import { router } from "expo-router";

export function openCatch(id: string): void {
  router.navigate({ pathname: "/catch/[id]", params: { id } });
}
