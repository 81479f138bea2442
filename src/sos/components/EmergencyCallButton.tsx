import { openURL } from "expo-linking";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FailureBanner } from "@/sos/components/FailureBanner";
import { Touchable } from "@/ui/controls/Touchable";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { CARD_RADIUS, CONTROL_RADIUS, defineThemedStyles } from "@/ui/theme";

/** Opens the dialer with 112. Depends on no session, service, network or permission. */
export function EmergencyCallButton({ isLarge = false }: { isLarge?: boolean }): ReactNode {
  const { t } = useTranslation("sos");
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);

  function openDialer(): void {
    setHasFailed(false);
    // `canOpenURL` is not consulted: it can return false on a phone that is able to dial.
    openURL("tel:112").catch(() => setHasFailed(true));
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t("call")}
        onPress={openDialer}
        style={[styles.button, isLarge && styles.large]}
      >
        <Icon name="call" size={isLarge ? 26 : 20} color="onEmergency" />
        <Text
          variant={isLarge ? "sheetTitle" : "bodyStrong"}
          color="onEmergency"
          style={styles.label}
        >
          {t("call")}
        </Text>
      </Touchable>
      {hasFailed && <FailureBanner message={t("dialManually")} />}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  container: { gap: 8 },
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    padding: 12,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.emergency,
  },
  large: { minHeight: 72, borderRadius: CARD_RADIUS },
  label: { flexShrink: 1, textAlign: "center" },
}));
