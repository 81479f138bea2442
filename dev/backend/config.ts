import { FUNCTIONS_REGION } from "@/domain/api/region";
import { requireSetting } from "@/domain/settings";

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real Google services. */
export const PROJECT_ID = "demo-amont";

export const LOOPBACK_HOST = "127.0.0.1";

export const TEST_PASSWORD = "amont-dev";

/** The bank of the Ain at Pont-d'Ain, around which the sample data lies. */
export const DEV_POSITION = { lat: 46.04812, lon: 5.33905 };

/** The ports of `npm run dev`. Tests, benchmarks and screenshots take free ports instead. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
  control: 4600,
  hubeau: 4601,
  smtp: 4602,
};

export type Ports = typeof DEV_PORTS;

export type BackendConfig = {
  /** The address on which the services that the app calls listen. */
  host: string;
  ports: Ports;
  /** Holds the files through which the functions' processes share the fakes' state. */
  stateDirectory: string;
  hubeauUrl: string;
};

export type BackendAddress = Pick<BackendConfig, "host" | "ports">;

export function getFunctionsUrl({ host, ports }: BackendAddress): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getControlUrl({ host, ports }: BackendAddress): string {
  return `http://${host}:${ports.control}`;
}

export function getFakeHubeauUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}/api/v2/hydrometrie/`;
}

/** Returns the configuration of the backend that started this process. */
export function readBackendConfig(): BackendConfig {
  return JSON.parse(requireSetting("EXPO_PUBLIC_DEV_BACKEND", process.env.EXPO_PUBLIC_DEV_BACKEND));
}
