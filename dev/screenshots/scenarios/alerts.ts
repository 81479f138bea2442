import type { Scenario } from "@/dev/screenshots/Scenario";

export const alertScenarios: Record<string, Scenario> = {};
