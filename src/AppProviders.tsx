import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { watchDeviceState } from "@/api/deviceState";
import { createQueryClient } from "@/api/queryClient";
import { persistQueries, restoreQueries } from "@/api/queryPersistence";
import { useDeviceLanguage } from "@/i18n/language";
import { type AppServices, ServicesContext } from "@/services/AppServices";
import { restoreStores } from "@/storage/persistedStore";

type Props = { services: AppServices; children: ReactNode };

/** Renders `children` once the phone's storage is read. Waits for no request. */
export function AppProviders({ services, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useDeviceLanguage();
  useEffect(() => watchDeviceState(), []);
  useEffect(() => persistQueries(queryClient), [queryClient]);
  useEffect(() => {
    void Promise.allSettled([restoreStores(), restoreQueries(queryClient)]).then(() =>
      setIsRestored(true),
    );
  }, [queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{isRestored && children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
