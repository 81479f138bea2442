import { catchKind } from "@/catches/catchKind";
import { exitPointKind } from "@/exitPoints/exitPointKind";
import type { RecordKind } from "@/outbox/RecordKind";
import { reportKind } from "@/reports/reportKind";

/** Everything that is written through the outbox. */
export const RECORD_KINDS: RecordKind[] = [catchKind, exitPointKind, reportKind];
