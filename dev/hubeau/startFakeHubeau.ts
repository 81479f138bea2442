import type { Clock } from "@/functions/services/ServerServices";

export type FakeHubeau = { stop(): Promise<void> };

export async function startFakeHubeau(_options: {
  port: number;
  clock: Clock;
  recordedDataDirectory?: string;
}): Promise<FakeHubeau> {
  return { stop: async () => undefined };
}
