import type { Scenario } from "@/dev/screenshots/Scenario";

export const mapScenarios: Record<string, Scenario> = {};
