import { millisecondsInDay } from "date-fns/constants";
import { attemptAsync } from "es-toolkit";

import { ApiError } from "@/domain/api/ApiError";
import { uploadLocalPhotos } from "@/photos/uploadPhotos";
import { createFakePhotoService } from "@/test/support/fakePhotoService";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("resumes at the photo whose upload failed", async () => {
  const photos = createFakePhotoService();
  const photoIds = [photos.addPhoto(), photos.addPhoto()];
  const failingCall = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new ApiError("network", "Timeout"));
  await attemptAsync(() => uploadLocalPhotos(failingCall, photos, photoIds));
  const call = jest.fn();

  await uploadLocalPhotos(call, photos, photoIds);

  expect(call.mock.calls).toMatchObject([["uploadPhoto", { id: photoIds[1] }]]);
});

it("uploads a photo again after a day", async () => {
  const photos = createFakePhotoService();
  const photoIds = [photos.addPhoto()];
  const call = jest.fn();
  await uploadLocalPhotos(call, photos, photoIds);
  jest.advanceTimersByTime(millisecondsInDay);

  await uploadLocalPhotos(call, photos, photoIds);

  expect(call).toHaveBeenCalledTimes(2);
});
