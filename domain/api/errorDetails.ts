import { type ApiErrorReason, isApiErrorReason } from "@/domain/api/ApiError";

/** Returns the reason in the `details` of a callable function's error, or null if it has none. */
export function readErrorReason(details: unknown): ApiErrorReason | null {
  const hasReason = typeof details === "object" && details !== null && "reason" in details;
  return hasReason && isApiErrorReason(details.reason) ? details.reason : null;
}
