import { randomUUID } from "node:crypto";

import type { TestUser } from "@/dev/seed/users";

/** On the Ain, downstream and upstream of the development position at Pont-d'Ain. */
const SAMPLE_EXIT_POINTS = [
  { label: "Vieux pont", lat: 46.0305, lon: 5.3215 },
  { label: "Parking d’Oussiat", lat: 46.0672, lon: 5.3668 },
];

export async function seedExitPoints(user: TestUser): Promise<void> {
  for (const exitPoint of SAMPLE_EXIT_POINTS) {
    await user.call("saveExitPoint", { id: randomUUID(), ...exitPoint });
  }
}
