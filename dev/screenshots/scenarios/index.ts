import type { Scenario } from "@/dev/screenshots/Scenario";
import { accountScenarios } from "@/dev/screenshots/scenarios/account";
import { alertScenarios } from "@/dev/screenshots/scenarios/alerts";
import { catchScenarios } from "@/dev/screenshots/scenarios/catches";
import { favouriteScenarios } from "@/dev/screenshots/scenarios/favourites";
import { mapScenarios } from "@/dev/screenshots/scenarios/map";
import { premiumScenarios } from "@/dev/screenshots/scenarios/premium";
import { reportScenarios } from "@/dev/screenshots/scenarios/reports";
import { sosScenarios } from "@/dev/screenshots/scenarios/sos";
import { stationScenarios } from "@/dev/screenshots/scenarios/stations";

export const SCENARIOS: Record<string, Scenario> = {
  ...accountScenarios,
  ...alertScenarios,
  ...catchScenarios,
  ...favouriteScenarios,
  ...mapScenarios,
  ...premiumScenarios,
  ...reportScenarios,
  ...sosScenarios,
  ...stationScenarios,
};
