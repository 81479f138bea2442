import path from "node:path";

import { appendJsonLine, readJsonLines } from "@/dev/fakes/jsonLines";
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
      appendJsonLine(logPath, { tokenValue: token.value, payload });
    },
    listPushes(tokenValue) {
      return readJsonLines<RecordedPush>(logPath)
        .filter((push) => push.tokenValue === tokenValue)
        .map((push) => push.payload);
    },
  };
}
