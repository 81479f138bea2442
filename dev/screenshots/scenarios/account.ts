import type { Scenario } from "@/dev/screenshots/Scenario";

export const accountScenarios: Record<string, Scenario> = {};
