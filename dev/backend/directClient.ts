import { type CallableRequest, HttpsError } from "firebase-functions/https";

import { ApiError } from "@/domain/api/ApiError";
import type { CallFunction } from "@/domain/api/contract";
import { readErrorReason } from "@/domain/api/errorDetails";
import { createFunctions } from "@/functions/createFunctions";
import type { ServerServices } from "@/functions/services/ServerServices";

/** The claims of an ID token that `onCall` has already verified. */
export type TokenClaims = { uid: string; email_verified?: boolean; auth_time?: number };

function copyAsJson<Value>(value: unknown): Value {
  return JSON.parse(JSON.stringify(value ?? null));
}

/** Returns a client that runs the callable functions in this process, without HTTP. */
export function createDirectClient(
  services: ServerServices,
  claims: TokenClaims | null,
): CallFunction {
  const functions = createFunctions(services);
  const defaultClaims = { email_verified: true, auth_time: Math.ceil(Date.now() / 1000) };
  const auth = claims ? { uid: claims.uid, token: { ...defaultClaims, ...claims } } : undefined;

  return async (name, input) => {
    // The functions read no other field of the request.
    const request = { auth, data: copyAsJson(input), rawRequest: { ip: "127.0.0.1" } };
    try {
      return copyAsJson(await functions[name].run(request as CallableRequest));
    } catch (error) {
      if (!(error instanceof HttpsError)) throw error;
      throw new ApiError(readErrorReason(error.details) ?? "internal", error.message);
    }
  };
}
