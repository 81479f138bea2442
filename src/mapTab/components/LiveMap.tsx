import { impactAsync } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Position } from "@/domain/geo/position";
import { NearestExitCard } from "@/exitPoints/components/NearestExitCard";
import { openNewExitPoint } from "@/exitPoints/navigation";
import { useLiveFix } from "@/location/useLiveFix";
import { IgnMap } from "@/map/components/IgnMap";
import { MapControls } from "@/mapTab/components/MapControls";
import { MapNotice } from "@/mapTab/components/MapNotice";
import { useMapContent } from "@/mapTab/hooks/useMapContent";
import { useMapRegion } from "@/mapTab/hooks/useMapRegion";
import { useAccess } from "@/premium/hooks/useAccess";
import { VisibilityToggle } from "@/presence/components/VisibilityToggle";
import { usePresence } from "@/presence/hooks/usePresence";
import { useServices } from "@/services/AppServices";
import { DistressBanner } from "@/sos/components/DistressBanner";
import { SosButton } from "@/sos/components/SosButton";
import { CARD_GAP, defineThemedStyles, SCREEN_PADDING } from "@/ui/theme";

function handleLongPress(position: Position): void {
  openNewExitPoint(position);
  void impactAsync();
}

/** The full-screen map under its floating controls. Read-only after a lapse. */
export function LiveMap(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const isLongPressEnabled = useAccess() === "premium" && MapView !== null;
  const fix = useLiveFix();
  const position = fix ?? null;
  const nearbyUsers = usePresence(position);
  const { fallbackCenter, ...content } = useMapContent(position, nearbyUsers);
  const { region, revision } = useMapRegion(position, fallbackCenter);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <IgnMap
        {...content}
        region={region}
        cameraRevision={revision}
        insets={{ left: SCREEN_PADDING, bottom: SCREEN_PADDING + footerHeight + CARD_GAP }}
        onLongPress={isLongPressEnabled ? handleLongPress : undefined}
      />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={[styles.overlay, { top: insets.top + CARD_GAP }]}>
        <DistressBanner position={position} />
        <View style={styles.header}>
          <View style={styles.notices}>
            <VisibilityToggle />
            <MapNotice fix={fix} areNearbyUsersUnavailable={nearbyUsers.isUnavailable} />
          </View>
          <MapControls position={position} />
        </View>
      </View>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.overlay, styles.footer]}
      >
        <NearestExitCard origin={position} isLongPressEnabled={isLongPressEnabled} />
        <SosButton />
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  screen: { flex: 1 },
  // Keeps the clock and the battery legible over aerial photos.
  statusBarScrim: {
    position: "absolute",
    width: "100%",
    backgroundColor: `${colors.mapBackground}B3`,
  },
  overlay: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    gap: CARD_GAP,
    pointerEvents: "box-none",
  },
  header: { flexDirection: "row", gap: CARD_GAP, pointerEvents: "box-none" },
  notices: { flex: 1, gap: 10, pointerEvents: "box-none" },
  footer: { bottom: SCREEN_PADDING, flexDirection: "row", alignItems: "flex-end" },
}));
