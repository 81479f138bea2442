import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, configure, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/AppProviders";
import type { AppServices } from "@/services/AppServices";
import {
  DEFAULT_LOCATION,
  type LocationState,
  setLocationState,
} from "@/test/support/app/fakeLocation";
import { setNetworkConnected } from "@/test/support/app/fakeNetwork";

export type DeviceOptions = {
  path?: string;
  isOnline?: boolean;
  location?: Partial<LocationState>;
};

configure({ asyncUtilTimeout: 30_000 });

// React captures a stack for each element, which is slow at Jest's default depth of 100.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  // The app runs on real timers and requests, whose updates no `act` call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

/** Renders the real routes with `services`, as a cold start at `path`. */
export async function mountApp<Services extends AppServices>(
  services: Services,
  options: DeviceOptions,
) {
  const { path = "/", isOnline = true, location } = options;
  setNetworkConnected(isOnline);
  setLocationState({ ...DEFAULT_LOCATION, ...location });

  const router = renderRouter("./src/app", {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  jest.useRealTimers();
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  return {
    services,
    getPathname: router.getPathname,
    setOnline: (value: boolean) => act(async () => setNetworkConnected(value)),
    setForeground: (value: boolean) => act(async () => focusManager.setFocused(value)),
    setLocation: (changes: Partial<LocationState>) => act(async () => setLocationState(changes)),
    /** Ends the app and starts it again with the same storage and services. */
    async restartApp(newOptions: DeviceOptions = {}) {
      await screen.unmountAsync();
      await mountApp(services, newOptions);
    },
  };
}
