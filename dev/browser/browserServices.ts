import { BrowserDateTimePicker } from "@/dev/browser/BrowserDateTimePicker";
import { browserSharing } from "@/dev/browser/browserSharing";
import { MapLibreView } from "@/dev/browser/map/MapLibreView";
import { browserPhotoService } from "@/dev/browser/photos/browserPhotoService";
import type { DeviceServices } from "@/services/AppServices";

export const browserServices: DeviceServices = {
  dialogs: { requestConfirmation: async ({ title, message }) => confirm(`${title}\n\n${message}`) },
  photos: browserPhotoService,
  sharing: browserSharing,
  DateTimePicker: BrowserDateTimePicker,
  // `?withoutMap` previews a build without a Mapbox token.
  MapView: new URLSearchParams(location.search).has("withoutMap") ? null : MapLibreView,
};
