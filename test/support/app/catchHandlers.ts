import { type Catch, EMPTY_CONDITIONS } from "@/domain/catches/catch";

export const AIN_CONDITIONS = {
  ...EMPTY_CONDITIONS,
  riverName: "L'Ain",
  stationName: "Pont-d'Ain",
  flowM3s: 13.7,
  heightM: 0.92,
  airTempC: 15,
  pressureHpa: 1016,
  weatherSourceName: "Lyon",
};

/** The answers of a server that holds `catches` and accepts every write. */
export function buildCatchHandlers(catches: Catch[] = []) {
  return {
    listCatchChanges: ({ afterRevision }) => ({
      changes: catches
        .slice(afterRevision, afterRevision + 500)
        .map((record) => ({ id: record.id, record })),
      revision: Math.min(afterRevision + 500, catches.length),
      hasMore: afterRevision + 500 < catches.length,
    }),
    saveCatch: ({ photoIds, ...fields }) => ({
      ...fields,
      photos: photoIds.map((id) => ({ id, url: `https://media.example.test/${id}.jpg` })),
      conditions: AIN_CONDITIONS,
    }),
    uploadPhoto: () => null,
    deleteCatch: () => null,
  };
}
