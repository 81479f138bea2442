import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useSessionVerification } from "@/account/hooks/useSessionVerification";
import { useSessionSync, useUserId } from "@/account/session";
import { useNotificationTaps } from "@/notifications/useNotificationTaps";
import { usePushRegistration } from "@/notifications/usePushRegistration";
import { useOutboxRunner } from "@/outbox/hooks/useOutboxRunner";
import { useCaptureRecovery } from "@/photos/captureRecovery";
import { useEntitlementSync } from "@/premium/hooks/useEntitlementSync";
import { RECORD_KINDS } from "@/recordKinds";
import { ToastHost } from "@/ui/feedback/Toast";
import { CloseButton } from "@/ui/layout/CloseButton";
import { NavigationTheme } from "@/ui/layout/NavigationTheme";
import { useColors } from "@/ui/theme";

export { CrashScreen as ErrorBoundary } from "@/CrashScreen";

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

const MODAL_OPTIONS = {
  presentation: "modal",
  headerBackVisible: false,
  headerLeft: () => <CloseButton variant="plain" />,
} as const;

const SHEET_OPTIONS = {
  presentation: "formSheet",
  headerShown: false,
  sheetGrabberVisible: true,
  sheetCornerRadius: 28,
} as const;

export default function RootLayout(): ReactNode {
  const colors = useColors();
  const userId = useUserId();

  useSessionSync();
  useEntitlementSync();
  useSessionVerification();
  usePushRegistration();
  useNotificationTaps();
  useOutboxRunner(RECORD_KINDS, userId);
  useEffect(() => hideSplashScreen(), []);
  useCaptureRecovery();

  return (
    <NavigationTheme>
      <Stack
        screenOptions={{
          headerBackButtonDisplayMode: "minimal",
          headerShadowVisible: false,
          headerTintColor: colors.text,
          headerTitleAlign: "center",
          headerTitleStyle: { fontSize: 17, fontWeight: "600" },
          title: "",
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="departments" options={MODAL_OPTIONS} />
        <Stack.Screen name="sign-in" options={MODAL_OPTIONS} />
        <Stack.Screen name="legal/privacy" options={MODAL_OPTIONS} />
        <Stack.Screen name="legal/terms" options={MODAL_OPTIONS} />
        <Stack.Protected guard={userId !== null}>
          <Stack.Screen name="settings/delete-account" />
          <Stack.Screen name="settings/password" />
          <Stack.Screen name="settings/pseudonym" />
        </Stack.Protected>
        <Stack.Screen name="paywall" options={{ presentation: "modal", headerShown: false }} />
        <Stack.Screen name="sos" options={{ ...SHEET_OPTIONS, sheetAllowedDetents: [0.8, 1] }} />
        <Stack.Screen
          name="exit-point"
          options={{ ...SHEET_OPTIONS, sheetAllowedDetents: [0.55, 1] }}
        />
        <Stack.Screen name="catch/new" options={MODAL_OPTIONS} />
        <Stack.Screen name="catch/[id]/edit" options={MODAL_OPTIONS} />
        <Stack.Screen
          name="catch/export"
          options={{ ...SHEET_OPTIONS, sheetAllowedDetents: [0.55, 1] }}
        />
      </Stack>
      <ToastHost />
    </NavigationTheme>
  );
}
