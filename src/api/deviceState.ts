import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Reports connectivity and foreground state to react-query, until the result is called. */
export function watchDeviceState(): () => void {
  // The default reachability test sends requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
