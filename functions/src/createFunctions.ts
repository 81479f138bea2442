import { setGlobalOptions } from "firebase-functions/options";

import type { Api } from "@/domain/api/contract";
import { FUNCTIONS_REGION } from "@/domain/api/region";
import { createAccountFunctions } from "@/functions/account/functions";
import { createAlertFunctions } from "@/functions/alerts/functions";
import type { Callables } from "@/functions/api/callable";
import { createCatchFunctions } from "@/functions/catches/functions";
import { createDeletionFunctions } from "@/functions/deletion/functions";
import { createExitPointFunctions } from "@/functions/exitPoints/functions";
import { createFavouriteFunctions } from "@/functions/favourites/functions";
import { createNotificationFunctions } from "@/functions/notifications/functions";
import { createPhotoFunctions } from "@/functions/photos/functions";
import { createPollFunctions } from "@/functions/poll/functions";
import { createPremiumFunctions } from "@/functions/premium/functions";
import { createPresenceFunctions } from "@/functions/presence/functions";
import { createReadingFunctions } from "@/functions/readings/functions";
import { createReportFunctions } from "@/functions/reports/functions";
import type { ServerServices } from "@/functions/services/ServerServices";
import { createSosFunctions } from "@/functions/sos/functions";
import { createStationFunctions } from "@/functions/stations/functions";
import { createWeatherFunctions } from "@/functions/weather/functions";

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 20 });

/** Returns every deployed function: the callables of the contract, snapshots and schedules. */
export function createFunctions(services: ServerServices): Callables<Api> {
  return {
    ...createAccountFunctions(services),
    ...createAlertFunctions(services),
    ...createCatchFunctions(services),
    ...createDeletionFunctions(services),
    ...createExitPointFunctions(services),
    ...createFavouriteFunctions(services),
    ...createNotificationFunctions(services),
    ...createPhotoFunctions(services),
    ...createPollFunctions(services),
    ...createPremiumFunctions(services),
    ...createPresenceFunctions(services),
    ...createReadingFunctions(services),
    ...createReportFunctions(services),
    ...createSosFunctions(services),
    ...createStationFunctions(services),
    ...createWeatherFunctions(services),
  };
}
