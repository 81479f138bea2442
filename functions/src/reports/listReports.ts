import type { PollutionReport } from "@/domain/reports/report";
import type { UserContext } from "@/functions/api/context";
import { convertToReport, getReportsCollection } from "@/functions/reports/reportDocuments";

const MAX_LISTED_COUNT = 500;

/** Needs no subscription: reports stay readable after a lapse. */
export async function listReports({ user }: UserContext): Promise<PollutionReport[]> {
  const query = getReportsCollection(user.id).orderBy("takenAt", "desc").limit(MAX_LISTED_COUNT);
  return (await query.get()).docs.map((snapshot) => convertToReport(snapshot.data()));
}
