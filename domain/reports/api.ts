import type { Position } from "@/domain/geo/position";
import type { PollutionReport, ReportRouting, ReportSubmission } from "@/domain/reports/report";

export type ReportsApi = {
  /** Rejects with `no-department` if no department is within 3 km. */
  getReportRouting(input: Position): ReportRouting;
  /** Stores the report and makes the first delivery attempt. A repeated ID changes nothing. */
  submitReport(input: ReportSubmission): PollutionReport;
  /** Starts a new series of attempts for a failed report. */
  retryReport(input: { id: string }): PollutionReport;
  /** Returns the caller's reports, newest first. */
  listReports(input: null): PollutionReport[];
};
