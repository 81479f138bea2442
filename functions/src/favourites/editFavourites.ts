import { getFirestore } from "firebase-admin/firestore";

import { favouriteOrderSchema, sortByStationCodes } from "@/domain/favourites/order";
import { stationInputSchema } from "@/domain/stations/station";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { enforceUserRateLimit } from "@/functions/api/rateLimit";
import { FAVOURITES_RATE_LIMIT } from "@/functions/favourites/rateLimit";
import {
  ALERT_RULES_COLLECTION_NAME,
  appendFavourite,
  getFavouritesCollection,
  getOrderedFavouritesQuery,
} from "@/functions/favourites/store";
import { getUserCollection } from "@/functions/firestore/users";
import { requireStation } from "@/functions/stations/catalogue";

export async function addFavourite(context: UserContext, input: unknown): Promise<null> {
  const { stationCode } = parseInput(stationInputSchema, input);
  await enforceUserRateLimit(context, FAVOURITES_RATE_LIMIT);
  await requireStation(stationCode);
  await getFirestore().runTransaction((transaction) =>
    appendFavourite(transaction, context, stationCode),
  );
  return null;
}

export async function removeFavourite({ user }: UserContext, input: unknown): Promise<null> {
  const { stationCode } = parseInput(stationInputSchema, input);
  await getFirestore()
    .batch()
    .delete(getFavouritesCollection(user.id).doc(stationCode))
    .delete(getUserCollection(user.id, ALERT_RULES_COLLECTION_NAME).doc(stationCode))
    .commit();
  return null;
}

export async function reorderFavourites(context: UserContext, input: unknown): Promise<null> {
  const { stationCodes } = parseInput(favouriteOrderSchema, input);
  await enforceUserRateLimit(context, FAVOURITES_RATE_LIMIT);
  await getFirestore().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getOrderedFavouritesQuery(context.user.id));
    sortByStationCodes(docs, stationCodes, ({ id }) => id).forEach((document, position) => {
      if (document.data().position !== position) transaction.update(document.ref, { position });
    });
  });
  return null;
}
