import { noop } from "es-toolkit";
import { Accuracy, watchPositionAsync } from "expo-location";
import { useEffect, useState } from "react";

import { convertToFix, type Fix, getCurrentFix, getRecentFix } from "@/location/fix";
import { useLocationPermission } from "@/location/useLocationPermission";
import { useIsScreenActive } from "@/ui/hooks/useIsScreenActive";

const WATCH_OPTIONS = { accuracy: Accuracy.High, distanceInterval: 5, timeInterval: 3_000 };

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
    void getCurrentFix().then(setFirstFix);
    // A watch that cannot start needs no handling: `getCurrentFix` then gives null.
    const subscription = watchPositionAsync(WATCH_OPTIONS, (location) =>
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
