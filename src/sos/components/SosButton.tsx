import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSentAlert } from "@/sos/hooks/useSentAlert";
import { Touchable } from "@/ui/controls/Touchable";
import { Text } from "@/ui/Text";
import { defineThemedStyles, FLOATING_SHADOW } from "@/ui/theme";

const BUTTON_SIZE = 64;

function openSosSheet(): void {
  router.navigate("/sos");
  void impactAsync(ImpactFeedbackStyle.Heavy);
}

/** Returns the state of the user's alert in a few words, or null if none is in progress. */
function useStatusLabel(): string | null {
  const { t } = useTranslation("sos");
  const { state } = useSentAlert();
  switch (state.status) {
    case "locating":
    case "sending":
      return t("button.sending");
    case "notSent":
      return t("button.notSent");
    case "sent":
    case "nobodyNearby":
    case "notNotified":
      return t("button.notified", { count: state.alert.notifiedCount });
    default:
      return null;
  }
}

export function SosButton(): ReactNode {
  const { t } = useTranslation("sos");
  const styles = useStyles();
  const statusLabel = useStatusLabel();
  const label = t("button.label");

  return (
    <Touchable
      aria-label={statusLabel ? `${label}, ${statusLabel}` : label}
      onPress={openSosSheet}
      style={[styles.button, statusLabel !== null && styles.activeButton]}
    >
      <Text variant="cardTitle" color="onEmergency" maxFontSizeMultiplier={1.1} style={styles.bold}>
        {label}
      </Text>
      {statusLabel !== null && (
        <View style={styles.badgeAnchor}>
          <View style={styles.badge}>
            <Text
              variant="caption"
              color="screenBackground"
              maxFontSizeMultiplier={1.4}
              style={styles.bold}
            >
              {statusLabel}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.emergency,
    boxShadow: FLOATING_SHADOW,
  },
  activeButton: { boxShadow: `0 0 0 6px ${colors.emergency}55` },
  bold: { fontWeight: "700" },
  // Wider than the button, which would otherwise wrap the badge's text.
  badgeAnchor: {
    position: "absolute",
    right: 0,
    bottom: BUTTON_SIZE + 12,
    width: 200,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));
