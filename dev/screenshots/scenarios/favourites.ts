import type { Scenario } from "@/dev/screenshots/Scenario";

export const favouriteScenarios: Record<string, Scenario> = {};
