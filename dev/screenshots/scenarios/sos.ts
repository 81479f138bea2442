import type { Scenario } from "@/dev/screenshots/Scenario";

export const sosScenarios: Record<string, Scenario> = {};
