import { noop } from "es-toolkit";
import { Accuracy, type LocationOptions, watchPositionAsync } from "expo-location";
import { useEffect, useState } from "react";

import { convertToFix, type Fix, getRecentFix, measureFix } from "@/location/fix";
import { useLocationPermission } from "@/location/useLocationPermission";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";

const LOCATION_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  timeInterval: 3_000,
  // A distance filter would freeze the time and the accuracy of a stationary user's fix.
  distanceInterval: 0,
  // Android's dialog pauses the app, so declining it would restart the watch and show it again.
  mayShowUserSettingsDialog: false,
};

/**
 * Follows the position while the screen is focused and the app is in the foreground. Returns
 * undefined while locating or without permission, and null if the phone could not find it.
 */
export function useLiveFix(): Fix | null | undefined {
  const isPermitted = useLocationPermission().status === "granted";
  const isScreenActive = useIsScreenActive();
  const [fix, setFix] = useState<Fix | null>();

  useEffect(() => {
    if (!isPermitted || !isScreenActive) return;
    let isWatching = true;
    function setFirstFix(firstFix: Fix | null | undefined): void {
      if (isWatching) setFix((currentFix) => currentFix ?? firstFix);
    }
    void getRecentFix().then((recentFix) => recentFix && setFirstFix(recentFix));
    void measureFix(LOCATION_OPTIONS).then(setFirstFix);
    // A watch that cannot start needs no handling: `measureFix` then returns null.
    const subscription = watchPositionAsync(LOCATION_OPTIONS, (location) =>
      setFix(convertToFix(location)),
    ).catch(noop);
    return () => {
      isWatching = false;
      setFix(undefined);
      void subscription.then((watcher) => watcher?.remove());
    };
  }, [isPermitted, isScreenActive]);

  return fix;
}
