import type { DeviceServices } from "@/services/AppServices";
import { phoneDialogs } from "@/services/dialogs/phoneDialogs";
import { createMapboxView } from "@/services/map/createMapboxView";
import { phonePhotoService } from "@/services/photos/phonePhotoService";
import { phoneSharing } from "@/services/sharing/phoneSharing";
import { PhoneDateTimePicker } from "@/ui/forms/PhoneDateTimePicker";

const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

export const phoneServices: DeviceServices = {
  dialogs: phoneDialogs,
  photos: phonePhotoService,
  sharing: phoneSharing,
  DateTimePicker: PhoneDateTimePicker,
  MapView: mapboxToken ? createMapboxView(mapboxToken) : null,
};
