import { rmSync } from "node:fs";
import { mkdir, mkdtemp } from "node:fs/promises";
import path from "node:path";

import { initializeAdminApp } from "@/dev/backend/adminApp";
import {
  type BackendConfig,
  getFakeHubeauUrl,
  LOOPBACK_HOST,
  type Ports,
  PROJECT_ID,
} from "@/dev/backend/config";
import { startControlServer } from "@/dev/backend/controlServer";
import type { DevContext } from "@/dev/backend/DevContext";
import { startEmulators } from "@/dev/backend/emulators";
import { checkEmulatorPrerequisites } from "@/dev/backend/prerequisites";
import { startSmtpServer } from "@/dev/fakes/smtpServer";
import { createDevServices } from "@/dev/functions/createDevServices";
import { startFakeHubeau } from "@/dev/hubeau/startFakeHubeau";

type BackendOptions = {
  ports: Ports;
  host?: string;
  /** Polled instead of the fake Hub'Eau. */
  hubeauUrl?: string;
  /** Makes the fake Hub'Eau serve the recorded national data. */
  recordedDataDirectory?: string;
};

export type Backend = DevContext & { stop(): Promise<void> };

/** Points this process and its children at the backend. */
function exportEnvironment(config: BackendConfig): void {
  Object.assign(process.env, {
    EXPO_PUBLIC_DEV_BACKEND: JSON.stringify(config),
    FIREBASE_AUTH_EMULATOR_HOST: `${config.host}:${config.ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${config.ports.firestore}`,
    FUNCTIONS_DISCOVERY_TIMEOUT: "60",
    GCLOUD_PROJECT: PROJECT_ID,
    // Keeps the Admin SDK from probing the cloud metadata address.
    METADATA_SERVER_DETECTION: "none",
  });
}

/** Starts the emulators and every fake, with an empty database. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { ports, host = LOOPBACK_HOST, recordedDataDirectory } = options;
  checkEmulatorPrerequisites();
  await mkdir(".dev", { recursive: true });
  const stateDirectory = await mkdtemp(path.resolve(".dev/backend-"));
  process.once("exit", () => rmSync(stateDirectory, { recursive: true, force: true }));
  const hubeauUrl = options.hubeauUrl ?? getFakeHubeauUrl(ports.hubeau);
  const config: BackendConfig = { host, ports, stateDirectory, hubeauUrl };
  exportEnvironment(config);
  initializeAdminApp();

  const services = createDevServices(config);
  const hubeau = await startFakeHubeau({
    port: ports.hubeau,
    clock: services.clock,
    recordedDataDirectory,
  });
  const smtp = await startSmtpServer(ports.smtp);
  const context: DevContext = { config, services, hubeau, smtp };
  const stopControlServer = await startControlServer(context);
  const stopEmulators = await startEmulators(config);

  return {
    ...context,
    async stop() {
      await Promise.all([stopEmulators(), stopControlServer(), hubeau.stop(), smtp.stop()]);
    },
  };
}
