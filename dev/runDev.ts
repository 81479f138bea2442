import { once } from "node:events";

import { millisecondsInMinute } from "date-fns/constants";

import { spawnExpo } from "@/dev/app/expoCli";
import { type BackendAddress, DEV_PORTS, LOOPBACK_HOST, TEST_PASSWORD } from "@/dev/backend/config";
import { getEmulatorLogPath } from "@/dev/backend/emulators";
import { checkPortsAreFree } from "@/dev/backend/ports";
import { runScheduledFunction } from "@/dev/backend/runScheduledFunction";
import { runScript, SetupError } from "@/dev/backend/script";
import { type Backend, startBackend } from "@/dev/backend/startBackend";
import { createSeededUser } from "@/dev/seed/createSeededUser";
import { seedReferenceData } from "@/dev/seed/seedReferenceData";

const EXPO_PORTS = { phone: 8081, browser: 8082 };
const LOGIN_STATUSES = ["free", "premium", "lapsed"] as const;
const SCHEDULE_INTERVAL_MS = 5 * millisecondsInMinute;
const SCHEDULED_FUNCTIONS = [
  "pollReadings",
  "attachLateReadings",
  "completeDeletions",
  "deliverDueReports",
  "purgePhotos",
  "refreshSubscriptions",
];

async function runSchedules(address: BackendAddress): Promise<void> {
  for (const name of SCHEDULED_FUNCTIONS) {
    await runScheduledFunction(address, name).catch(console.error);
  }
}

/** Runs the Expo server of dev/phone or dev/browser, and rejects when it exits. */
async function runExpoServer(project: keyof typeof EXPO_PORTS, host: string): Promise<never> {
  const hostType = host === LOOPBACK_HOST ? "localhost" : "lan";
  const args = ["start", `dev/${project}`, "--dev-client", "--host", hostType];
  const server = spawnExpo([...args, "--port", String(EXPO_PORTS[project])], {
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      APP_VARIANT: "development",
      EXPO_PUBLIC_DEV_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  const [exitCode] = await once(server, "exit");
  throw new SetupError(`The Expo server of dev/${project} exited with code ${exitCode}`);
}

function printInstructions({ config }: Backend): void {
  const previewUrl = `http://${config.host}:${EXPO_PORTS.browser}`;
  const loginLines = LOGIN_STATUSES.map(
    (status) => `  ${previewUrl}/?login=${status}@example.test`,
  );
  console.log(`
Browser preview     ${previewUrl}
Development build   http://${config.host}:${EXPO_PORTS.phone}
Function logs       ${getEmulatorLogPath(config)}
Control the fakes   npm run fake

Test logins, with the password "${TEST_PASSWORD}". E-mails, sign-in codes included, print here.
${loginLines.join("\n")}
`);
}

runScript(async () => {
  const host = process.env.DEV_HOST ?? LOOPBACK_HOST;
  await checkPortsAreFree(host, { ...DEV_PORTS, ...EXPO_PORTS });

  console.log("Starting the emulators and the fakes...");
  const backend = await startBackend({
    host,
    ports: DEV_PORTS,
    hubeauUrl: process.env.HUBEAU_URL,
    recordedDataDirectory: process.env.RECORDED_DATA_DIR,
  });
  console.log("Loading stations, readings and sample data...");
  await seedReferenceData(backend);
  for (const status of LOGIN_STATUSES) {
    await createSeededUser(backend, status, `${status}@example.test`);
  }

  backend.smtp.onMail(({ recipients, subject, text }) =>
    console.log(`\nE-mail to ${recipients.join(", ")}: ${subject}\n${text}`),
  );
  setInterval(() => runSchedules(backend.config), SCHEDULE_INTERVAL_MS);
  printInstructions(backend);
  await Promise.all([runExpoServer("phone", host), runExpoServer("browser", host)]);
});
