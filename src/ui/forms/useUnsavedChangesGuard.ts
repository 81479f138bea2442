import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useServices } from "@/services/AppServices";

/**
 * Asks before the screen closes by a button, a swipe or Android's back. Returns a function that
 * turns the question off, to be called after a successful save and before navigating away.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  { isInSheet = false } = {},
): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isGuardEnabled = useRef(true);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t("unsaved.title"),
      message: t("unsaved.message"),
      confirmLabel: t("unsaved.discard"),
      cancelLabel: t("unsaved.keepEditing"),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // Android dispatches POP after a swipe has already removed the sheet. Keeping its route would
    // leave the app unresponsive.
    const isDismissed = isInSheet && Platform.OS === "android" && data.action.type === "POP";
    if (isDismissed || !isGuardEnabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isGuardEnabled.current = false;
  };
}
