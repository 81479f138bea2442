export type HubeauClient = { baseUrl: string };

export function createHubeauClient(baseUrl: string): HubeauClient {
  return { baseUrl };
}
