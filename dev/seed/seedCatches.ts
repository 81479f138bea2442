import { randomUUID } from "node:crypto";

import { set, subDays } from "date-fns";

import type { DevContext } from "@/dev/backend/DevContext";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import { type SamplePhotoName, uploadSamplePhoto } from "@/dev/seed/samplePhotos";
import type { TestUser } from "@/dev/seed/users";
import type { CatchInput } from "@/domain/catches/catch";

type SampleCatch = Pick<
  CatchInput,
  "lat" | "lengthCm" | "lon" | "species" | "stationCode" | "weightG"
> & {
  ageDays: number;
  hourOfDay: number;
  note?: string;
  photoNames?: SamplePhotoName[];
};

const AIN = { stationCode: STATION_CODES.ain, lat: 46.0412, lon: 5.3268 };
const ALBARINE = { stationCode: "V292401001", lat: 45.9466, lon: 5.4351 };
const SAONE = { stationCode: STATION_CODES.heightOnly, lat: 45.9381, lon: 4.7702 };

const SAMPLE_CATCHES: SampleCatch[] = [
  {
    ...AIN,
    species: "Truite fario",
    lengthCm: 42,
    weightG: 810,
    ageDays: 1,
    hourOfDay: 7,
    note: "En nymphe à vue, en queue de radier. Remise à l'eau.",
    photoNames: ["trout", "trout"],
  },
  {
    ...ALBARINE,
    species: "Ombre commun",
    lengthCm: 36,
    weightG: null,
    ageDays: 2,
    hourOfDay: 17,
    photoNames: ["grayling"],
  },
  {
    ...SAONE,
    species: "Brochet",
    lengthCm: 71,
    weightG: 2650,
    ageDays: 5,
    hourOfDay: 9,
    photoNames: ["pike"],
  },
  {
    ...AIN,
    lat: 46.0563,
    lon: 5.3614,
    species: "Chevesne",
    lengthCm: 47.5,
    weightG: null,
    ageDays: 19,
    hourOfDay: 14,
  },
  {
    ...SAONE,
    lon: 4.7781,
    species: "Perche",
    lengthCm: 31,
    weightG: 420,
    ageDays: 45,
    hourOfDay: 16,
    photoNames: ["perch"],
  },
];

export async function seedCatches({ services }: DevContext, user: TestUser): Promise<void> {
  const now = services.clock.getTime();
  for (const { ageDays, hourOfDay, note = null, photoNames = [], ...fields } of SAMPLE_CATCHES) {
    await user.call("saveCatch", {
      ...fields,
      id: randomUUID(),
      note,
      photoIds: await Promise.all(photoNames.map((name) => uploadSamplePhoto(user, name))),
      caughtAt: set(subDays(now, ageDays), {
        hours: hourOfDay,
        minutes: 15,
        seconds: 0,
        milliseconds: 0,
      }).getTime(),
      editedAt: now,
    });
  }
}
