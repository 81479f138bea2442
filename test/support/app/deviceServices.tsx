import { View } from "react-native";

import { FakeMapView } from "@/test/support/app/fakeMapView";
import { createFakePhotoService } from "@/test/support/fakePhotoService";

/** Every confirmation is accepted. `fireEvent(picker, "change", date)` picks a date. */
export function createDeviceServices() {
  return {
    dialogs: { requestConfirmation: jest.fn(async (_confirmation) => true) },
    photos: createFakePhotoService(),
    sharing: {
      shareCsvFile: jest.fn(async (_fileName: string, _csv: string) => undefined),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    DateTimePicker: ({ label, ...props }) => <View accessible aria-label={label} {...props} />,
    MapView: FakeMapView,
  };
}
