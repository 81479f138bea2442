import { millisecondsInMinute } from "date-fns/constants";
import { boolean, type InferType, number, object, string } from "yup";

import { positionSchema } from "@/domain/geo/position";
import { recordIdSchema, timeSchema } from "@/domain/validation";

export const POLLUTION_TYPES = ["oilFilm", "deadFish", "foam", "discharge", "other"] as const;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_PHOTO_AGE_MS = 10 * millisecondsInMinute;

export type PollutionType = (typeof POLLUTION_TYPES)[number];

/** The fields of the report form. */
export const reportDetailsSchema = object({
  photoId: recordIdSchema,
  takenAt: timeSchema,
  type: string().required().oneOf(POLLUTION_TYPES),
  note: string().trim().max(MAX_REPORT_NOTE_LENGTH).default(""),
  /** True if the recipients may see the reporter's e-mail address. */
  sharesEmail: boolean().default(false),
});

export const reportSubmissionSchema = reportDetailsSchema.concat(positionSchema).shape({
  id: recordIdSchema,
  confirmedAt: timeSchema,
  accuracyMetres: number().min(0).max(1_000_000).nullable().default(null),
});

export const reportIdSchema = object({ id: recordIdSchema });

export type ReportSubmission = InferType<typeof reportSubmissionSchema>;

/** Where a report from one position goes. */
export type ReportRouting = {
  departmentCode: string;
  /** The other departments within 3 km, nearest first. */
  nearbyDepartmentCodes: string[];
  /** Empty if none of these departments has a contact. */
  serviceNames: string[];
};

export type ReportState = "queued" | "sent" | "failed";

export type DeliveryFailure = "no-contact" | "undeliverable";

export type PollutionReport = ReportSubmission &
  ReportRouting & {
    photoUrl: string;
    state: ReportState;
    failure: DeliveryFailure | null;
    sentAt: number | null;
  };

/** The limit runs to the confirmation, not to the upload, so a queued report stays valid. */
export function isPhotoExpired(takenAt: number, confirmedAt: number): boolean {
  return confirmedAt - takenAt > MAX_PHOTO_AGE_MS;
}
