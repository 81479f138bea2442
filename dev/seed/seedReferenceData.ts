import type { DevContext } from "@/dev/backend/DevContext";
import { seedContacts } from "@/dev/seed/seedContacts";
import { seedStations } from "@/dev/seed/seedStations";

/** Loads what every user shares: stations, their readings and the departmental contacts. */
export async function seedReferenceData(context: DevContext): Promise<void> {
  await Promise.all([seedStations(context), seedContacts()]);
}
