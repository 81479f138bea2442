import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Position } from "@/domain/geo/position";
import { openNewExitPoint } from "@/exitPoints/navigation";
import { mapPreferences, toggleBaseLayer } from "@/map/mapPreferences";
import { requestNearbyRegion } from "@/mapTab/hooks/useMapRegion";
import { useAccess } from "@/premium/hooks/useAccess";
import { useServices } from "@/services/AppServices";
import { useStore } from "@/storage/useStore";
import { IconButton } from "@/ui/controls/IconButton";

export function MapControls({ position }: { position: Position | null }): ReactNode {
  const { t } = useTranslation(["map", "exitPoints"]);
  const { MapView } = useServices();
  const access = useAccess();
  const isAerial = useStore(mapPreferences).baseLayer === "aerial";
  return (
    <View style={styles.column}>
      {MapView && (
        <>
          <IconButton
            variant="floating"
            icon={isAerial ? "layers" : "layers-outline"}
            color={isAerial ? "primary" : "text"}
            label={t(isAerial ? "controls.showPlan" : "controls.showAerial")}
            onPress={toggleBaseLayer}
          />
          <IconButton
            variant="floating"
            icon="locate-outline"
            label={t("controls.recenter")}
            onPress={() => position && requestNearbyRegion(position)}
            isDisabled={position === null}
          />
        </>
      )}
      {access === "premium" && (
        <IconButton
          variant="floating"
          icon="add"
          label={t("exitPoints:addHere")}
          onPress={openNewExitPoint}
        />
      )}
      <IconButton
        variant="floating"
        icon="warning-outline"
        label={t("controls.reports")}
        onPress={() => router.navigate("/reports")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: 10, pointerEvents: "box-none" } });
