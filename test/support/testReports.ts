import { randomUUID } from "node:crypto";

import type { CallFunction } from "@/domain/api/contract";
import type { PollutionReport, ReportSubmission } from "@/domain/reports/report";
import { uploadTestPhoto } from "@/test/support/testPhotos";

/** More than 3 km from every border of the Ain. */
export const PONT_D_AIN = { lat: 46.04812, lon: 5.33905 };

/** On the right bank of the Rhône, in the Ardèche, opposite the Drôme. */
export const GUILHERAND = { lat: 44.934, lon: 4.875 };

const TAKEN_AT = Date.parse("2026-06-15T09:58:00Z");

export function buildSubmission(overrides: Partial<ReportSubmission> = {}): ReportSubmission {
  return {
    id: randomUUID(),
    photoId: randomUUID(),
    takenAt: TAKEN_AT,
    confirmedAt: TAKEN_AT + 60_000,
    ...PONT_D_AIN,
    accuracyMetres: 8,
    type: "foam",
    note: "",
    sharesEmail: false,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<PollutionReport> = {}): PollutionReport {
  return {
    ...buildSubmission(),
    photoUrl: "https://media.example.test/photo.jpg",
    departmentCode: "01",
    nearbyDepartmentCodes: [],
    serviceNames: ["Police de l'eau – Ain"],
    state: "sent",
    failure: null,
    sentAt: TAKEN_AT + 120_000,
    ...overrides,
  };
}

/** Uploads a photo as `user` and submits a report with it. */
export async function submitTestReport(
  user: { call: CallFunction },
  overrides: Partial<ReportSubmission> = {},
): Promise<PollutionReport> {
  const photoId = await uploadTestPhoto(user);
  return user.call("submitReport", buildSubmission({ photoId, ...overrides }));
}
