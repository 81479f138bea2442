import { type BackendConfig, PROJECT_ID } from "@/dev/backend/config";
import { FUNCTIONS_REGION } from "@/domain/api/region";

/** Runs the scheduled function `name` in the emulator, where schedules never fire. */
export async function runScheduledFunction(
  { host, ports }: BackendConfig,
  name: string,
): Promise<void> {
  const url = `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}-0`;
  const response = await fetch(url, { method: "POST" });
  if (!response.ok) throw new Error(`Scheduled function ${name} returned ${response.status}`);
}
