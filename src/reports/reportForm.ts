import type { PollutionType, ReportSubmission } from "@/domain/reports/report";
import type { RecoveredCapture } from "@/photos/captureRecovery";

export type ReportFormValues = {
  photoId: string | null;
  takenAt: number | null;
  type: PollutionType | null;
  note: string;
  sharesEmail: boolean;
};

/** A complete report that the user has yet to confirm. */
export type ReportDraft = Omit<ReportSubmission, "confirmedAt">;

export const EMPTY_FORM_VALUES: ReportFormValues = {
  photoId: null,
  takenAt: null,
  type: null,
  note: "",
  sharesEmail: false,
};

export function buildInitialValues(capture: RecoveredCapture | null): ReportFormValues {
  const values = { ...EMPTY_FORM_VALUES, ...capture?.formValues };
  const photoId = capture?.photoIds[0];
  // The exact time is lost with the app, and the photo cannot predate the opening of the camera.
  return photoId ? { ...values, photoId, takenAt: capture.startedAt } : values;
}
