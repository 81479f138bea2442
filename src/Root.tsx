import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "@/AppProviders";
import type { AppServices } from "@/services/AppServices";

// The root layout hides the splash screen, once the stored data is loaded.
void preventAutoHideAsync();

const routes = require.context("./app");

export function Root({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
