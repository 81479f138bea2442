import { appendFileSync, existsSync, readFileSync } from "node:fs";
import path from "node:path";

import type { PushPayload } from "@/domain/notifications/push";
import type { Push } from "@/functions/services/ServerServices";

type RecordedPush = { tokenValue: string; payload: PushPayload };

export type FakePush = Push & {
  /** Returns the pushes sent to `tokenValue`, oldest first. */
  listPushes(tokenValue: string): PushPayload[];
};

/** Records pushes in a file, so that all function processes share them. */
export function createFakePush(stateDirectory: string): FakePush {
  const logPath = path.join(stateDirectory, "pushes.jsonl");
  return {
    async send(token, payload) {
      appendFileSync(logPath, `${JSON.stringify({ tokenValue: token.value, payload })}\n`);
    },
    listPushes(tokenValue) {
      if (!existsSync(logPath)) return [];
      return readFileSync(logPath, "utf8")
        .split("\n")
        .filter(Boolean)
        .map((line): RecordedPush => JSON.parse(line))
        .filter((push) => push.tokenValue === tokenValue)
        .map((push) => push.payload);
    },
  };
}
