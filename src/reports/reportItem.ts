import type { PollutionReport, ReportState, ReportSubmission } from "@/domain/reports/report";
import { isEntryRefused } from "@/outbox/entry";
import type { WithEntry } from "@/outbox/mergeEntries";

/** A report whose photo URL and department are null until the server has stored it. */
type LocalReport = Omit<PollutionReport, "photoUrl" | "departmentCode"> & {
  photoUrl: string | null;
  departmentCode: string | null;
};

export type ReportItem = WithEntry<LocalReport>;

export function buildQueuedReport(submission: ReportSubmission): LocalReport {
  return {
    ...submission,
    photoUrl: null,
    departmentCode: null,
    nearbyDepartmentCodes: [],
    serviceNames: [],
    state: "queued",
    failure: null,
    sentAt: null,
  };
}

/** A report that the server refused counts as failed. */
export function getDisplayedState({ entry, state }: ReportItem): ReportState {
  return entry && isEntryRefused(entry) ? "failed" : state;
}
