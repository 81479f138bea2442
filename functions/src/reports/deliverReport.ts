import { millisecondsInMinute } from "date-fns/constants";
import { getAuth } from "firebase-admin/auth";
import { type DocumentReference, getFirestore } from "firebase-admin/firestore";
import pMap from "p-map";

import type { DeliveryFailure } from "@/domain/reports/report";
import { logError, logInfo } from "@/functions/log";
import { readPhoto } from "@/functions/photos/readPhoto";
import {
  type DepartmentContact,
  findContacts,
  listServiceNames,
} from "@/functions/reports/contacts";
import { queryAllReports, type ReportDocument } from "@/functions/reports/reportDocuments";
import { buildReportMail } from "@/functions/reports/reportMail";
import type { ServerServices } from "@/functions/services/ServerServices";

const MAX_ATTEMPT_COUNT = 4;
const MAX_DELIVERIES_PER_RUN = 50;
const DELIVERY_CONCURRENCY = 5;

type ReportRef = DocumentReference<ReportDocument>;

/** Returns 5, 20 and 80 minutes after the first, second and third attempt. */
function getRetryDelayMs(attemptCount: number): number {
  return 5 * millisecondsInMinute * 4 ** (attemptCount - 1);
}

function buildFailedFields(failure: DeliveryFailure): Partial<ReportDocument> {
  return { state: "failed", failure, nextAttemptAt: null };
}

/**
 * Returns the report if an attempt is due, else null. The next attempt is scheduled before this
 * one starts, so a concurrent run skips the report and a run that dies is retried.
 */
function claimAttempt(reportRef: ReportRef, now: number): Promise<ReportDocument | null> {
  return getFirestore().runTransaction(async (transaction) => {
    const report = (await transaction.get(reportRef)).data();
    if (!report || report.nextAttemptAt === null || report.nextAttemptAt > now) return null;
    if (report.attemptCount >= MAX_ATTEMPT_COUNT) {
      transaction.update(reportRef, buildFailedFields("undeliverable"));
      return null;
    }
    const attemptCount = report.attemptCount + 1;
    transaction.update(reportRef, {
      attemptCount,
      nextAttemptAt: now + getRetryDelayMs(attemptCount),
    });
    return { ...report, attemptCount };
  });
}

/** Returns true if the SMTP server accepted the e-mail. */
async function sendReportMail(
  services: ServerServices,
  report: ReportDocument,
  contacts: DepartmentContact[],
): Promise<boolean> {
  try {
    const photo = await readPhoto(services, report.userId, report.photoId);
    const reporter = report.sharesEmail ? await getAuth().getUser(report.userId) : null;
    await services.mailer.sendMail(
      buildReportMail({ report, contacts, photo, reporterEmail: reporter?.email }),
    );
    return true;
  } catch (error) {
    logError("report-attempt-failed", error, { attemptCount: report.attemptCount });
    return false;
  }
}

/** Makes one delivery attempt, if one is due, and stores its result. */
export async function deliverReport(services: ServerServices, reportRef: ReportRef): Promise<void> {
  const now = services.clock.getTime();
  const report = await claimAttempt(reportRef, now);
  if (!report) return;

  const contacts = await findContacts([report.departmentCode, ...report.nearbyDepartmentCodes]);
  const serviceNames = listServiceNames(contacts);
  if (contacts.length === 0) {
    logInfo("report-contact-missing", { departmentCode: report.departmentCode });
    await reportRef.update({ ...buildFailedFields("no-contact"), serviceNames });
  } else if (await sendReportMail(services, report, contacts)) {
    await reportRef.update({ state: "sent", sentAt: now, nextAttemptAt: null, serviceNames });
  } else if (report.attemptCount === MAX_ATTEMPT_COUNT) {
    await reportRef.update(buildFailedFields("undeliverable"));
  }
}

export async function deliverDueReports(services: ServerServices): Promise<void> {
  const dueReports = queryAllReports().where("nextAttemptAt", "<=", services.clock.getTime());
  const { docs } = await dueReports.limit(MAX_DELIVERIES_PER_RUN).get();
  await pMap(docs, ({ ref }) => deliverReport(services, ref), {
    concurrency: DELIVERY_CONCURRENCY,
    stopOnError: false,
  });
}
