import { type ComponentType, createContext, use } from "react";

import type { AuthService } from "@/services/auth/AuthService";
import type { Backend } from "@/services/backend/Backend";
import type { Billing } from "@/services/billing/Billing";
import type { DateTimePickerProps, Dialogs } from "@/services/dialogs/Dialogs";
import type { MapViewProps } from "@/services/map/MapViewProps";
import type { PhotoService } from "@/services/photos/PhotoService";
import type { Push } from "@/services/push/Push";
import type { Sharing } from "@/services/sharing/Sharing";

/** The services that need native code. */
export type DeviceServices = {
  dialogs: Dialogs;
  photos: PhotoService;
  sharing: Sharing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in a build without a Mapbox token. */
  MapView: ComponentType<MapViewProps> | null;
};

/** The services that need a server or a vendor. */
export type RemoteServices = { auth: AuthService; backend: Backend; billing: Billing; push: Push };

/** Each entry point builds one and hands it to `Root`. */
export type AppServices = DeviceServices & RemoteServices;

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called inside AppProviders");
  return services;
}
