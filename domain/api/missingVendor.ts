import { ApiError } from "@/domain/api/ApiError";

/** The result of every call to a service for which no vendor is configured. */
export function rejectMissingVendor(serviceName: string): Promise<never> {
  return Promise.reject(
    new ApiError("service-unavailable", `${serviceName} has no vendor adapter`),
  );
}
