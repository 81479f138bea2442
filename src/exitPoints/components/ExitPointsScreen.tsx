import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ExitPointGate } from "@/exitPoints/components/ExitPointGate";
import { ExitPointList } from "@/exitPoints/components/ExitPointList";
import { openNewExitPoint } from "@/exitPoints/navigation";
import { CorruptEntriesBanner } from "@/outbox/components/CorruptEntriesBanner";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useAccess } from "@/premium/hooks/useAccess";
import { Button } from "@/ui/controls/Button";
import { OfflineBanner } from "@/ui/feedback/Banner";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

export function ExitPointsScreen(): ReactNode {
  const { t } = useTranslation("exitPoints");
  const insets = useSafeAreaInsets();
  const access = useAccess();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
      <Stack.Screen options={{ title: t("listTitle") }} />
      <ExitPointGate>
        <LapsedBanner />
        <OfflineBanner />
        <CorruptEntriesBanner />
        <ExitPointList />
        {access === "premium" && (
          <Button icon="add" label={t("addHere")} onPress={openNewExitPoint} />
        )}
      </ExitPointGate>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: CARD_GAP, paddingTop: 4, paddingHorizontal: SCREEN_PADDING },
});
