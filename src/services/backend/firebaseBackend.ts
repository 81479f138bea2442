import type { FirebaseApp } from "firebase/app";
import { FunctionsError, getFunctions, httpsCallableFromURL } from "firebase/functions";
import pTimeout from "p-timeout";

import { ApiError } from "@/domain/api/ApiError";
import type { FunctionOutput } from "@/domain/api/contract";
import { readErrorReason } from "@/domain/api/errorDetails";
import type { Backend } from "@/services/backend/Backend";

const CALL_TIMEOUT_MS = 20_000;
/** For requests that carry 100 KB or more, or that delete many files. */
const SLOW_CALL_TIMEOUT_MS = 120_000;
const SLOW_FUNCTIONS = [
  "deleteAccount",
  "getLatestReadings",
  "getStations",
  "listCatchChanges",
  "uploadPhoto",
];

/** The SDK reports a network failure as `internal`; only a reason proves that the server answered. */
function convertToApiError(name: string, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const reason = error instanceof FunctionsError ? readErrorReason(error.details) : null;
  return new ApiError(reason ?? "network", `${name} failed: ${String(error)}`, { cause: error });
}

/** The SDK's own timeout does not cover its wait for an ID token. */
async function sendRequest<Output>(
  name: string,
  startRequest: (timeout: number) => Promise<Output>,
): Promise<Output> {
  const timeout = SLOW_FUNCTIONS.includes(name) ? SLOW_CALL_TIMEOUT_MS : CALL_TIMEOUT_MS;
  try {
    return await pTimeout(startRequest(timeout), { milliseconds: timeout });
  } catch (error) {
    throw convertToApiError(name, error);
  }
}

export function createFirebaseBackend(app: FirebaseApp, functionsUrl: string): Backend {
  const functions = getFunctions(app);
  return {
    call: (name, input) =>
      sendRequest(name, async (timeout) => {
        const callFunction = httpsCallableFromURL<unknown, FunctionOutput<typeof name>>(
          functions,
          `${functionsUrl}/${name}`,
          { timeout },
        );
        return (await callFunction(input)).data;
      }),
    fetchSnapshot: (name) =>
      sendRequest(name, async () => {
        const response = await fetch(`${functionsUrl}/${name}`);
        if (response.ok) return response.json();
        throw new ApiError("service-unavailable", `${name} returned status ${response.status}`);
      }),
  };
}
