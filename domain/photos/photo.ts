import { type InferType, object, string } from "yup";

import { recordIdSchema } from "@/domain/validation";

export const MAX_PHOTO_BYTES = 3 * 1024 * 1024;

/** A photo that belongs to a saved catch or report. */
export type Photo = { id: string; url: string };

export const photoUploadSchema = object({
  id: recordIdSchema,
  jpegBase64: string().strict().required(),
});

export type PhotoUpload = InferType<typeof photoUploadSchema>;
