import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { ReportsApi } from "@/domain/reports/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import { deliverDueReports } from "@/functions/reports/deliverReport";
import { getReportRouting } from "@/functions/reports/getReportRouting";
import { listReports } from "@/functions/reports/listReports";
import { retryReport, submitReport } from "@/functions/reports/submitReport";
import type { ServerServices } from "@/functions/services/ServerServices";
import { MAIL_FUNCTION_OPTIONS } from "@/functions/services/smtpMailer";

export function createReportFunctions(
  services: ServerServices,
): Callables<ReportsApi> & { deliverDueReports: ScheduleFunction } {
  return {
    getReportRouting: createUserCallable(services, getReportRouting),
    submitReport: createUserCallable(services, submitReport, MAIL_FUNCTION_OPTIONS),
    retryReport: createUserCallable(services, retryReport, MAIL_FUNCTION_OPTIONS),
    listReports: createUserCallable(services, listReports),
    deliverDueReports: onSchedule(
      { ...MAIL_FUNCTION_OPTIONS, schedule: "every 5 minutes", timeoutSeconds: 240 },
      () => deliverDueReports(services),
    ),
  };
}
