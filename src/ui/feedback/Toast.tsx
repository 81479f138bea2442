import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { proxy } from "valtio/vanilla";

import { useStore } from "@/storage/useStore";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Text } from "@/ui/Text";
import { CONTROL_RADIUS, defineThemedStyles, FLOATING_SHADOW, SCREEN_PADDING } from "@/ui/theme";

const TOAST_DURATION_MS = 5_000;
/** Above the tab bar and the SOS button. */
const BOTTOM_OFFSET = 148;

const toastStore = proxy<{ toast: { message: string } | null }>({ toast: null });

/** Shows `message` for 5 s. A modal or a sheet covers it, so those show their messages inline. */
export function showToast(message: string): void {
  toastStore.toast = { message };
}

function hideToast(): void {
  toastStore.toast = null;
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Text variant="secondaryStrong" color="screenBackground">
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    padding: 16,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
}));
