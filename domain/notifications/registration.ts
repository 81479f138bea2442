import { type InferType, object, string } from "yup";

import { LANGUAGES } from "@/domain/language";
import { PUSH_PLATFORMS } from "@/domain/notifications/push";
import { timeZoneSchema } from "@/domain/validation";

/** Firestore compares only the first 1,500 bytes of a value. Real tokens are under 200. */
const MAX_TOKEN_LENGTH = 1_024;

const tokenValueSchema = string()
  .required()
  .max(MAX_TOKEN_LENGTH)
  .matches(/^[!-~]+$/);

export const pushRegistrationSchema = object({
  token: object({
    value: tokenValueSchema,
    platform: string().required().oneOf(PUSH_PLATFORMS),
  }).required(),
  language: string().required().oneOf(LANGUAGES),
  timeZone: timeZoneSchema,
}).required();

export const pushUnregistrationSchema = object({
  userId: string()
    .required()
    .matches(/^[a-zA-Z\d-]{1,128}$/),
  tokenValue: tokenValueSchema,
}).required();

export type PushRegistration = InferType<typeof pushRegistrationSchema>;
export type PushUnregistration = InferType<typeof pushUnregistrationSchema>;
