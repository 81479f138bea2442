import { type InferType, object, string } from "yup";

import { LANGUAGES } from "@/domain/language";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** The longest address that fits in an SMTP command. */
const MAX_EMAIL_LENGTH = 254;

const emailSchema = string()
  .trim()
  .lowercase()
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  // `email()` accepts a host without a top-level domain, such as "name@orange".
  .matches(/\.[a-z\d-]{2,}$/);

export const signInCodeSchema = string()
  .transform((value: unknown) => (typeof value === "string" ? value.replace(/\s/g, "") : value))
  .required()
  .length(SIGN_IN_CODE_LENGTH)
  .matches(/^\d+$/);

export const newPasswordSchema = string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const codeRequestSchema = object({
  email: emailSchema,
  language: string().required().oneOf(LANGUAGES),
}).required();

export const codeSignInSchema = object({
  email: emailSchema,
  code: signInCodeSchema,
  /** Null keeps the account's password. */
  newPassword: newPasswordSchema.nullable().default(null),
}).required();

export const passwordSignInSchema = object({
  email: emailSchema,
  password: string().required(),
}).required();

export type CodeRequest = InferType<typeof codeRequestSchema>;
export type CodeSignIn = InferType<typeof codeSignInSchema>;
