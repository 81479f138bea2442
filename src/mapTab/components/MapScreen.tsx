import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LiveMap } from "@/mapTab/components/LiveMap";
import { PremiumGate } from "@/premium/components/PremiumGate";
import { useAccess } from "@/premium/hooks/useAccess";
import { SosButton } from "@/sos/components/SosButton";
import { TabScreen } from "@/ui/layout/TabScreen";
import { SCREEN_PADDING } from "@/ui/theme";

export function MapScreen(): ReactNode {
  const { t } = useTranslation(["map", "common"]);
  const access = useAccess();
  if (access === "premium" || access === "lapsed") return <LiveMap />;

  return (
    <TabScreen title={t("common:tabs.map")}>
      <PremiumGate icon="map" title={t("gate.title")} message={t("gate.message")} />
      <View style={styles.sosButton}>
        <SosButton />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sosButton: { position: "absolute", right: SCREEN_PADDING, bottom: SCREEN_PADDING },
});
