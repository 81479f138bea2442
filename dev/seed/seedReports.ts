import { randomUUID } from "node:crypto";

import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { DevContext } from "@/dev/backend/DevContext";
import { createDirectClient } from "@/dev/backend/directClient";
import { uploadSamplePhoto } from "@/dev/seed/samplePhotos";
import type { TestUser } from "@/dev/seed/users";
import { getReportsCollection } from "@/functions/reports/reportDocuments";

const SAMPLE_REPORTS = [
  {
    photoName: "foam",
    ageHours: 26,
    hasFailed: false,
    details: {
      type: "foam",
      lat: 46.04812,
      lon: 5.33905,
      note: "Mousse épaisse sur 50 m en aval du pont, rive droite. Forte odeur de détergent.",
      sharesEmail: true,
    },
  },
  {
    photoName: "oil",
    ageHours: 290,
    hasFailed: true,
    details: { type: "oilFilm", lat: 45.8815, lon: 5.3442, note: "", sharesEmail: false },
  },
] as const;

export async function seedReports({ services }: DevContext, user: TestUser): Promise<void> {
  // Sample reports are in the past, so they must not appear among the SMTP server's messages.
  const mailer = { sendMail: () => Promise.resolve() };
  const call = createDirectClient({ ...services, mailer }, { uid: user.id });

  for (const { photoName, ageHours, hasFailed, details } of SAMPLE_REPORTS) {
    const id = randomUUID();
    const takenAt = services.clock.getTime() - ageHours * millisecondsInHour;
    const confirmedAt = takenAt + 2 * millisecondsInMinute;
    const photoId = await uploadSamplePhoto(user, photoName);
    await call("submitReport", {
      ...details,
      id,
      photoId,
      takenAt,
      confirmedAt,
      accuracyMetres: 8,
    });
    await getReportsCollection(user.id)
      .doc(id)
      .update(
        hasFailed
          ? { state: "failed", failure: "undeliverable", sentAt: null }
          : { sentAt: confirmedAt },
      );
  }
}
