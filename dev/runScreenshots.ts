import { parseArgs } from "node:util";

import { findFreePorts } from "@/dev/backend/ports";
import { runScript } from "@/dev/backend/script";
import { startBackend } from "@/dev/backend/startBackend";
import { launchBrowser, startPreviewServer } from "@/dev/screenshots/preview";
import { runScenario } from "@/dev/screenshots/runScenario";
import { SCENARIOS } from "@/dev/screenshots/scenarios";
import { seedReferenceData } from "@/dev/seed/seedReferenceData";
import { LANGUAGES } from "@/domain/language";

// Usage: npm run screenshots -- [--language en] [scenario name prefixes]
runScript(async () => {
  const { positionals: prefixes, values } = parseArgs({
    allowPositionals: true,
    options: { language: { type: "string" } },
  });
  const languages = LANGUAGES.filter((language) => (values.language ?? language) === language);
  const scenarios = Object.entries(SCENARIOS).filter(
    ([name]) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );

  const browser = await launchBrowser();
  const [backend, previewUrl] = await Promise.all([
    startBackend({
      ports: await findFreePorts(),
      recordedDataDirectory: process.env.RECORDED_DATA_DIR,
    }),
    startPreviewServer(),
  ]);
  await seedReferenceData(backend);

  let failureCount = 0;
  for (const [name, scenario] of scenarios) {
    for (const language of languages) {
      await runScenario(scenario, { name, language, backend, browser, previewUrl }).catch(
        (error: Error) => {
          failureCount += 1;
          console.error(`Scenario ${name} (${language}) failed: ${error.message}`);
        },
      );
    }
  }
  await Promise.all([browser.close(), backend.stop()]);
  return failureCount === 0 ? 0 : 1;
});
