import type { PollutionReport } from "@/domain/reports/report";
import type { Handlers } from "@/test/support/app/stubBackend";
import { buildReport } from "@/test/support/testReports";

/** Returns the handlers of a server that starts with `initialReports` and delivers every e-mail. */
export function createReportHandlers(...initialReports: PollutionReport[]): Handlers {
  const reports = new Map(initialReports.map((report) => [report.id, report]));

  function sendReport(input: { id: string }) {
    reports.set(input.id, buildReport(input));
    return reports.get(input.id);
  }

  return {
    getReportRouting: () => ({
      departmentCode: "01",
      nearbyDepartmentCodes: [],
      serviceNames: ["OFB Ain"],
    }),
    listReports: () => [...reports.values()],
    retryReport: sendReport,
    submitReport: sendReport,
    uploadPhoto: () => null,
  };
}
