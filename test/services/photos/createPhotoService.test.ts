import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createPhotoService } from "@/services/photos/createPhotoService";
import { createFakePhotoService } from "@/test/support/fakePhotoService";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ASSET = { uri: "file:///cache/original.heic", width: 0, height: 0 };

function createService(size = { width: 4032, height: 3024 }) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [ASSET] });
  const savePhoto = jest.fn();
  const deletePickerCopy = jest.fn();
  const service = createPhotoService({ ...createFakePhotoService(), savePhoto, deletePickerCopy });
  return { service, savePhoto, deletePickerCopy, resize: context.resize };
}

it("saves a re-encoded JPEG instead of the camera's file", async () => {
  const { service, savePhoto } = createService();

  const photoId = await service.takePhoto();

  expect(savePhoto.mock.calls).toEqual([[photoId, "file:///cache/converted.jpeg"]]);
});

it("deletes the camera's file", async () => {
  const { service, deletePickerCopy } = createService();

  await service.takePhoto();

  expect(deletePickerCopy.mock.calls).toEqual([[ASSET.uri]]);
});

it.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])("resizes %j to %j", async (size, expectedSize) => {
  const { service, resize } = createService(size);

  await service.takePhoto();

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it("returns null when the user closes the camera", async () => {
  const { service } = createService();
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(service.takePhoto()).resolves.toBeNull();
});

it("keeps maxCount photos when the picker ignores the limit", async () => {
  const { service } = createService();
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [ASSET, ASSET, ASSET] });

  await expect(service.pickPhotos(2)).resolves.toHaveLength(2);
});
