import * as logger from "firebase-functions/logger";

import { ApiError } from "@/domain/api/ApiError";
import { SettingError } from "@/domain/settings";

/** Counts, durations and public identifiers. Never a position, sign-in code, token or address. */
type LogFields = Record<string, string | number | boolean | null>;

/** Omits the message of a third-party error, which can quote an address or a document. */
function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const stackFrames = (error.stack ?? "").split("\n").filter((line) => /^\s+at /.test(line));
  return {
    errorName: error.name,
    errorCode: "code" in error ? String(error.code) : null,
    errorMessage: error instanceof ApiError || error instanceof SettingError ? error.message : null,
    errorStack: stackFrames.join("\n"),
  };
}

export function logInfo(event: string, fields: LogFields): void {
  logger.write({ severity: "INFO", message: event, event, ...fields });
}

export function logError(event: string, error: unknown, fields: LogFields = {}): void {
  logger.write({ severity: "ERROR", message: event, event, ...fields, ...describeError(error) });
}
