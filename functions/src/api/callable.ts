import createCompressor from "compression";
import { noop } from "es-toolkit";
import { type CallableFunction, type CallableOptions, onCall } from "firebase-functions/https";

import { ApiError } from "@/domain/api/ApiError";
import type { PublicContext, UserContext } from "@/functions/api/context";
import { findCaller } from "@/functions/api/findCaller";
import { convertToHttpsError } from "@/functions/api/httpsError";
import type { ServerServices } from "@/functions/services/ServerServices";

/** Cloud Functions does not compress responses, and a chart shrinks to an eighth. */
const compressResponse = createCompressor();

type Callable<Output> = CallableFunction<unknown, Promise<Output>>;

/** The deployed functions that implement one feature's part of the API contract. */
export type Callables<FeatureApi> = {
  [Name in keyof FeatureApi]: FeatureApi[Name] extends (input: never) => infer Output
    ? Callable<Output>
    : never;
};

/** Creates a function that anyone may call. */
export function createPublicCallable<Output>(
  services: ServerServices,
  handler: (context: PublicContext, input: unknown) => Promise<Output>,
  options: CallableOptions = {},
): Callable<Output> {
  return onCall(options, async ({ auth, data, rawRequest }) => {
    if (rawRequest.res) compressResponse(rawRequest, rawRequest.res, noop);
    try {
      const user = await findCaller(auth);
      const ipAddress = rawRequest.ip ?? "unknown";
      return await handler({ services, now: services.clock.getTime(), ipAddress, user }, data);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}

/** Creates a function that refuses a caller without a valid session. */
export function createUserCallable<Output>(
  services: ServerServices,
  handler: (context: UserContext, input: unknown) => Promise<Output>,
  options: CallableOptions = {},
): Callable<Output> {
  function handleRequest({ user, ...context }: PublicContext, input: unknown): Promise<Output> {
    if (!user) throw new ApiError("unauthenticated", "The request has no valid session");
    return handler({ ...context, user }, input);
  }
  return createPublicCallable(services, handleRequest, options);
}
