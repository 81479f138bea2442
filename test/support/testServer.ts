import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { deleteApp, getApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import getPort from "get-port";

import { initializeAdminApp } from "@/dev/backend/adminApp";
import { getFakeHubeauUrl, LOOPBACK_HOST, readBackendConfig } from "@/dev/backend/config";
import { createDirectClient } from "@/dev/backend/directClient";
import { startSmtpServer } from "@/dev/fakes/smtpServer";
import { createDevServices } from "@/dev/functions/createDevServices";
import { startFakeHubeau } from "@/dev/hubeau/startFakeHubeau";
import { createTestUser } from "@/dev/seed/users";
import type { PremiumStatus } from "@/domain/account/account";
import { createFunctions } from "@/functions/createFunctions";
import { createFakeWeatherSource } from "@/test/support/fakeWeatherSource";

/** The server's time at the start of each test: 12:00 in Paris. */
export const START_TIME = Date.parse("2026-06-15T10:00:00Z");

const cleanups = { test: [], file: [] };

afterEach(() => Promise.all(cleanups.test.splice(0).map((cleanUp) => cleanUp())));
afterAll(() => Promise.all(cleanups.file.map((cleanUp) => cleanUp())));

function createStoppedClock() {
  let currentTime = START_TIME;
  return {
    getTime: () => currentTime,
    setTime(time: number) {
      currentTime = time;
    },
  };
}

/**
 * Runs the functions in this process against the Auth and Firestore emulators, with an empty
 * database, a stopped clock and fakes of their own. The server stops when its `scope` ends.
 */
export async function startTestServer({
  recordedDataDirectory,
  scope = "test",
}: { recordedDataDirectory?: string; scope?: "test" | "file" } = {}) {
  const backendConfig = readBackendConfig();
  const ports = {
    ...backendConfig.ports,
    hubeau: await getPort({ host: LOOPBACK_HOST }),
    smtp: await getPort({ host: LOOPBACK_HOST }),
  };
  const stateDirectory = await mkdtemp(path.join(tmpdir(), "amont-test-"));
  const clock = createStoppedClock();
  const services = {
    ...createDevServices({
      ...backendConfig,
      ports,
      stateDirectory,
      hubeauUrl: getFakeHubeauUrl(ports.hubeau),
    }),
    clock,
    weatherSource: createFakeWeatherSource(),
  };
  const smtp = await startSmtpServer(ports.smtp);
  const hubeau = await startFakeHubeau({ port: ports.hubeau, clock, recordedDataDirectory });
  initializeAdminApp();
  getFirestore().settings({ projectId: `demo-${randomUUID()}` });
  cleanups[scope].push(
    hubeau.stop,
    smtp.stop,
    () => rm(stateDirectory, { recursive: true }),
    async () => {
      await getFirestore().terminate();
      await deleteApp(getApp());
    },
  );

  const functions = createFunctions(services);
  return {
    services,
    functions,
    hubeau,
    smtp,
    callSignedOut: createDirectClient(services, null),
    createUser: (status: PremiumStatus) => createTestUser(services, status),
    advanceClock: (durationMs: number) => clock.setTime(clock.getTime() + durationMs),
    runSchedule: (name: string) => functions[name].run({}),
    listLogEntries: () => jest.mocked(logger.write).mock.calls.map(([entry]) => entry),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
