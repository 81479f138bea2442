import { omit } from "es-toolkit";
import { type CollectionReference, getFirestore, type Query } from "firebase-admin/firestore";

import type { PollutionReport } from "@/domain/reports/report";
import { createConverter } from "@/functions/firestore/converter";
import { getUserCollection } from "@/functions/firestore/users";

export type ReportDocument = PollutionReport & {
  userId: string;
  /** Delivery attempts started since the submission or the user's last retry. */
  attemptCount: number;
  /** Null unless the report is queued. */
  nextAttemptAt: number | null;
};

export function getReportsCollection(userId: string): CollectionReference<ReportDocument> {
  return getUserCollection<ReportDocument>(userId, "reports");
}

export function queryAllReports(): Query<ReportDocument> {
  return getFirestore().collectionGroup("reports").withConverter(createConverter<ReportDocument>());
}

export function convertToReport(document: ReportDocument): PollutionReport {
  return omit(document, ["userId", "attemptCount", "nextAttemptAt"]);
}
