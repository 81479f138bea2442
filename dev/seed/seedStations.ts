import type { DevContext } from "@/dev/backend/DevContext";

export async function seedStations(_context: DevContext): Promise<void> {}
