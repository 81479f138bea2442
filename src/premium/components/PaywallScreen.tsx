import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { CheckoutPanel } from "@/premium/components/CheckoutPanel";
import { FeatureList } from "@/premium/components/FeatureList";
import { PaywallIllustration } from "@/premium/components/PaywallIllustration";
import { useHasLargeText } from "@/ui/hooks/useHasLargeText";
import { CloseButton } from "@/ui/layout/CloseButton";
import { Text } from "@/ui/Text";
import { SCREEN_PADDING } from "@/ui/theme";

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation("premium");
  const isShortScreen = useWindowDimensions().height < 800;
  // With large text, a pinned panel would fill the screen.
  const isPanelPinned = !useHasLargeText();

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.screen}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <PaywallIllustration height={isShortScreen ? 48 : 140} />
          <View style={styles.description}>
            <View>
              <Text role="heading" variant="sheetTitle">
                {t("title")}
              </Text>
              <Text variant="secondary" color="textMuted">
                {t("tagline")}
              </Text>
            </View>
            <FeatureList />
          </View>
          {!isPanelPinned && <CheckoutPanel />}
        </ScrollView>
        <View style={styles.closeButton}>
          <CloseButton />
        </View>
      </View>
      {isPanelPinned && <CheckoutPanel />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { paddingTop: 12 },
  description: { gap: 16, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  closeButton: { position: "absolute", top: 12, right: SCREEN_PADDING },
});
