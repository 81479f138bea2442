import { DEV_POSITION } from "@/dev/backend/config";
import type { Position } from "@/domain/geo/position";
import type { PermissionStatus } from "@/services/permission";

export const DEFAULT_LOCATION = {
  permission: "granted" as PermissionStatus,
  /** Null makes each measurement fail. */
  position: DEV_POSITION as Position | null,
  accuracyMetres: 8,
};

export type LocationState = typeof DEFAULT_LOCATION;

const state = { ...DEFAULT_LOCATION };
const watchers = new Set<(location: unknown) => void>();

function buildLocation({ lat, lon }: Position) {
  return {
    coords: { latitude: lat, longitude: lon, accuracy: state.accuracyMetres },
    timestamp: Date.now(),
  };
}

async function getPermission() {
  return { granted: state.permission === "granted", canAskAgain: state.permission !== "denied" };
}

export function setLocationState(changes: Partial<LocationState>) {
  const { position } = Object.assign(state, changes);
  if (position) watchers.forEach((watcher) => watcher(buildLocation(position)));
}

export function getLocationWatcherCount() {
  return watchers.size;
}

export const locationModule = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: getPermission,
  requestForegroundPermissionsAsync() {
    if (state.permission === "undetermined") state.permission = "granted";
    return getPermission();
  },
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    if (state.permission !== "granted" || !state.position)
      throw new Error("Location is unavailable");
    return buildLocation(state.position);
  },
  async watchPositionAsync(_options, watcher) {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  },
};
