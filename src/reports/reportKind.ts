import type { QueryKey } from "@tanstack/react-query";

import { buildUserQueryKey } from "@/api/queryKeys";
import { type ReportSubmission, reportSubmissionSchema } from "@/domain/reports/report";
import { cacheListRecord } from "@/outbox/listCache";
import type { RecordKind } from "@/outbox/RecordKind";
import { uploadLocalPhotos } from "@/photos/uploadPhotos";

export function buildReportsQueryKey(userId: string | null): QueryKey {
  return buildUserQueryKey(userId, "reports");
}

export const reportKind: RecordKind<ReportSubmission> = {
  name: "report",
  schema: reportSubmissionSchema,
  async saveRecord({ call, queryClient, services, userId }, submission) {
    await uploadLocalPhotos(call, services.photos, [submission.photoId]);
    const report = await call("submitReport", submission);
    await cacheListRecord(queryClient, buildReportsQueryKey(userId), report.id, report);
  },
  releaseInput({ services }, { photoId }, replacement) {
    if (replacement?.photoId !== photoId) services.photos.deletePhoto(photoId);
  },
};
