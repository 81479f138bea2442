import type { BackendConfig } from "@/dev/backend/config";
import type { SmtpServer } from "@/dev/fakes/smtpServer";
import type { DevServices } from "@/dev/functions/createDevServices";
import type { FakeHubeau } from "@/dev/hubeau/startFakeHubeau";

/** What commands, seeds and benchmarks can reach in the process that runs the backend. */
export type DevContext = {
  config: BackendConfig;
  services: DevServices;
  hubeau: FakeHubeau;
  smtp: SmtpServer;
};

/** One action of `npm run fake`. Acceptance tests and screenshots run the same commands. */
export type DevCommand = {
  name: string;
  parameters: string;
  description: string;
  run(context: DevContext, args: string[]): Promise<unknown>;
};
