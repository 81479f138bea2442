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
import { isAboveModal, MODAL_OPTIONS, MODAL_ROUTES } from "@/routeOptions";
import { useDeletionCleanup } from "@/settings/hooks/useDeletionCleanup";
import { useSendAttemptCleanup } from "@/sos/sendAttempt";
import { ToastHost } from "@/ui/feedback/Toast";
import { NavigationTheme } from "@/ui/layout/NavigationTheme";
import { useColors } from "@/ui/theme";

export { CrashScreen as ErrorBoundary } from "@/CrashScreen";

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

/** For a chart or a map: from iOS 26, a drag to the right anywhere on a screen closes it. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export default function RootLayout(): ReactNode {
  const colors = useColors();
  const userId = useUserId();

  useSessionSync();
  useEntitlementSync();
  useSessionVerification();
  usePushRegistration();
  useNotificationTaps();
  useOutboxRunner(RECORD_KINDS, userId);
  useDeletionCleanup(RECORD_KINDS);
  useSendAttemptCleanup(userId);
  useEffect(() => hideSplashScreen(), []);
  useCaptureRecovery();

  return (
    <NavigationTheme>
      <Stack
        screenOptions={({ route, navigation }) => ({
          headerBackButtonDisplayMode: "minimal",
          headerShadowVisible: false,
          headerTintColor: colors.text,
          headerTitleAlign: "center",
          headerTitleStyle: { fontSize: 17, fontWeight: "600" },
          title: "",
          // iOS would push the screen behind a sheet, or above a modal with no button to close it.
          ...(isAboveModal(route, navigation.getState().routes) && MODAL_OPTIONS),
        })}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="station/[code]/index" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="distress/[id]" options={EDGE_SWIPE_OPTIONS} />
        {Object.entries(MODAL_ROUTES).map(([name, options]) => (
          <Stack.Screen key={name} name={name} options={options} />
        ))}
        <Stack.Protected guard={userId !== null}>
          <Stack.Screen name="settings/delete-account" />
          <Stack.Screen name="settings/password" />
          <Stack.Screen name="settings/pseudonym" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </NavigationTheme>
  );
}
