import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CorruptEntriesBanner } from "@/outbox/components/CorruptEntriesBanner";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { ReportList } from "@/reports/components/ReportList";
import { ReportsGate } from "@/reports/components/ReportsGate";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation("reports");
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
      <Stack.Screen options={{ title: t("title") }} />
      <ReportsGate>
        <LapsedBanner />
        <CorruptEntriesBanner />
        <ReportList />
      </ReportsGate>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: CARD_GAP, paddingTop: 4, paddingHorizontal: SCREEN_PADDING },
});
