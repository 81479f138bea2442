import type { Scenario } from "@/dev/screenshots/Scenario";

export const premiumScenarios: Record<string, Scenario> = {};
