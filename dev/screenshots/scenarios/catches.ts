import type { Scenario } from "@/dev/screenshots/Scenario";

export const catchScenarios: Record<string, Scenario> = {};
