import which from "which";

import { SetupError } from "@/dev/backend/script";

function requireProgram(candidates: string[], description: string): string {
  const programPath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!programPath) {
    throw new SetupError(`Missing prerequisite: ${description}. See "Run it" in README.md.`);
  }
  return programPath;
}

export function checkEmulatorPrerequisites(): void {
  requireProgram(["java"], "Java 17 or later (`java` is not on PATH)");
  requireProgram(["firebase"], "the Firebase CLI (`firebase` is not on PATH)");
}

export function findChromium(): string {
  return requireProgram(
    process.env.CHROMIUM_PATH
      ? [process.env.CHROMIUM_PATH]
      : ["chromium", "chromium-browser", "google-chrome"],
    "Chromium (put `chromium` on PATH or set CHROMIUM_PATH)",
  );
}
