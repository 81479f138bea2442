const API_ERROR_REASONS = [
  "alert-ended",
  "favourite-limit",
  "internal",
  "invalid-code",
  "invalid-credentials",
  "invalid-input",
  "invalid-photo",
  "invalid-receipt",
  "limit-reached",
  "network",
  "no-department",
  "not-found",
  "photo-expired",
  "premium-required",
  "rate-limited",
  "service-unavailable",
  "storage-failed",
  "unauthenticated",
] as const;

export type ApiErrorReason = (typeof API_ERROR_REASONS)[number];

/** An expected failure. `reason` selects the user's text; `message` is for developers. */
export class ApiError extends Error {
  readonly reason: ApiErrorReason;

  constructor(reason: ApiErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.reason = reason;
  }
}

export function isApiErrorReason(value: unknown): value is ApiErrorReason {
  return API_ERROR_REASONS.some((reason) => reason === value);
}

export function getErrorReason(error: unknown): ApiErrorReason {
  return error instanceof ApiError ? error.reason : "internal";
}

/** Returns true if a request that failed with `reason` may succeed when repeated unchanged. */
export function isTransientReason(reason: ApiErrorReason): boolean {
  return ["internal", "network", "service-unavailable"].includes(reason);
}

export function isTransientError(error: unknown): boolean {
  return isTransientReason(getErrorReason(error));
}
