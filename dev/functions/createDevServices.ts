import path from "node:path";

import { type BackendConfig, getControlUrl, LOOPBACK_HOST } from "@/dev/backend/config";
import { createFakeClock, type FakeClock } from "@/dev/fakes/fakeClock";
import { createFakeMediaStore, type FakeMediaStore } from "@/dev/fakes/fakeMediaStore";
import { createFakePush, type FakePush } from "@/dev/fakes/fakePush";
import { createFakeStore, type FakeStore } from "@/dev/fakes/fakeStore";
import { createHubeauClient } from "@/functions/hubeau/client";
import type { ServerServices } from "@/functions/services/ServerServices";
import { createSmtpMailer } from "@/functions/services/smtpMailer";
import { bundledWeatherSource } from "@/functions/weather/bundledWeatherSource";

export type DevServices = ServerServices & {
  clock: FakeClock;
  mediaStore: FakeMediaStore;
  push: FakePush;
  receiptVerifier: FakeStore;
};

export function createDevServices(config: BackendConfig): DevServices {
  const { hubeauUrl, ports, stateDirectory } = config;
  return {
    clock: createFakeClock(stateDirectory),
    hubeau: createHubeauClient(hubeauUrl),
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      from: "Amont <amont@example.test>",
    })),
    mediaStore: createFakeMediaStore(
      path.join(stateDirectory, "media"),
      `${getControlUrl(config)}/media`,
    ),
    push: createFakePush(stateDirectory),
    receiptVerifier: createFakeStore(stateDirectory),
    weatherSource: bundledWeatherSource,
  };
}
