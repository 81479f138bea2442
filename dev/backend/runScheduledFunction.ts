import { type BackendAddress, getFunctionsUrl } from "@/dev/backend/config";

/** Runs the scheduled function `name` in the emulator, where schedules never fire. */
export async function runScheduledFunction(address: BackendAddress, name: string): Promise<void> {
  const response = await fetch(`${getFunctionsUrl(address)}/${name}-0`, { method: "POST" });
  if (!response.ok) throw new Error(`Scheduled function ${name} returned ${response.status}`);
}
