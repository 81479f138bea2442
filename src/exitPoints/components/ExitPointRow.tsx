import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Position } from "@/domain/geo/position";
import { ExitPointButton } from "@/exitPoints/components/ExitPointButton";
import type { ExitPointItem } from "@/exitPoints/hooks/useExitPoints";
import { openExitPoint } from "@/exitPoints/navigation";
import { useFormatters } from "@/i18n/useFormatters";
import { requestRegion } from "@/map/cameraRequest";
import { getEnclosingRegion } from "@/map/region";
import { IconButton } from "@/ui/controls/IconButton";

type Props = { exitPoint: ExitPointItem; origin: Position | null };

export function ExitPointRow({ exitPoint, origin }: Props): ReactNode {
  const { t } = useTranslation("exitPoints");
  const { formatCoordinates, formatDirection } = useFormatters();

  function showOnMap(): void {
    requestRegion(getEnclosingRegion([exitPoint]));
    router.dismissTo("/map");
  }

  return (
    <View style={styles.row}>
      <ExitPointButton
        title={exitPoint.label}
        subtitle={origin ? formatDirection(origin, exitPoint) : formatCoordinates(exitPoint)}
        entry={exitPoint.entry}
        onPress={() => openExitPoint(exitPoint.id)}
      />
      <IconButton
        variant="control"
        icon="map-outline"
        label={t("showOnMap", { label: exitPoint.label })}
        onPress={showOnMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 12 },
});
