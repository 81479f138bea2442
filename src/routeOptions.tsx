import { takeWhile } from "es-toolkit";
import type { NativeStackNavigationOptions } from "expo-router";

import { CloseButton } from "@/ui/layout/CloseButton";

type StackRoute = { key: string; name: string };

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: "modal",
  headerBackVisible: false,
  headerLeft: () => <CloseButton variant="plain" />,
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "formSheet",
  headerShown: false,
  sheetGrabberVisible: true,
  sheetCornerRadius: 28,
};

/** The options of each modal and sheet, by route name. */
export const MODAL_ROUTES: Record<string, NativeStackNavigationOptions> = {
  departments: MODAL_OPTIONS,
  "sign-in": MODAL_OPTIONS,
  "legal/privacy": MODAL_OPTIONS,
  "legal/terms": MODAL_OPTIONS,
  "catch/new": MODAL_OPTIONS,
  "catch/[id]/edit": MODAL_OPTIONS,
  paywall: { presentation: "modal", headerShown: false },
  sos: { ...SHEET_OPTIONS, sheetAllowedDetents: [0.8, 1] },
  "exit-point": { ...SHEET_OPTIONS, sheetAllowedDetents: [0.55, 1] },
  "catch/export": { ...SHEET_OPTIONS, sheetAllowedDetents: [0.55, 1] },
};

/** Returns true if a modal or a sheet precedes `route` in the stack `routes`. */
export function isAboveModal(route: StackRoute, routes: StackRoute[]): boolean {
  const previousRoutes = takeWhile(routes, ({ key }) => key !== route.key);
  return previousRoutes.some(({ name }) => name in MODAL_ROUTES);
}
