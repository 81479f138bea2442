import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccess } from "@/premium/hooks/useAccess";
import type { Checkout } from "@/premium/hooks/useCheckout";
import type { Action } from "@/ui/controls/Button";
import { Touchable } from "@/ui/controls/Touchable";
import { Text } from "@/ui/Text";
import { MIN_TOUCH_SIZE } from "@/ui/theme";

export function PaywallLinks({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation("premium");
  const isPremium = useAccess() === "premium";

  return (
    <View style={styles.links}>
      {!isPremium && (
        <PaywallLink
          label={t(checkout.pendingRequest?.type === "restore" ? "restoring" : "restore")}
          onPress={() => checkout.startCheckout({ type: "restore" })}
        />
      )}
      <PaywallLink label={t("terms")} onPress={() => router.navigate("/legal/terms")} />
      <PaywallLink label={t("privacy")} onPress={() => router.navigate("/legal/privacy")} />
    </View>
  );
}

function PaywallLink({ label, onPress }: Action): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="caption" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 8 },
  label: { fontWeight: "600" },
});
