import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

import { ApiError, type ApiErrorReason } from "@/domain/api/ApiError";
import { logError } from "@/functions/log";

const ERROR_CODES: Partial<Record<ApiErrorReason, FunctionsErrorCode>> = {
  "invalid-input": "invalid-argument",
  "not-found": "not-found",
  "premium-required": "permission-denied",
  "rate-limited": "resource-exhausted",
  "service-unavailable": "unavailable",
  unauthenticated: "unauthenticated",
};

/** Returns the response for `error`. An unexpected error is logged and its message withheld. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof ApiError) {
    const code = ERROR_CODES[error.reason] ?? "failed-precondition";
    return new HttpsError(code, error.message, { reason: error.reason });
  }
  logError("request-failed", error);
  return new HttpsError("internal", "Unexpected server error", { reason: "internal" });
}
