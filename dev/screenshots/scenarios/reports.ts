import type { Scenario } from "@/dev/screenshots/Scenario";

export const reportScenarios: Record<string, Scenario> = {};
