import type { CollectionReference, Query, Transaction } from "firebase-admin/firestore";

import { enforceFavouriteLimit } from "@/domain/favourites/limits";
import { hasPremium, type UserContext } from "@/functions/api/context";
import { getUserCollection } from "@/functions/firestore/users";

/** The document ID is `stationCode`. `position` is a sort key, with gaps after a removal. */
type FavouriteDocument = { stationCode: string; position: number; createdAt: number };

/** An alert rule has the document ID of its favourite, and is deleted with it. */
export const ALERT_RULES_COLLECTION_NAME = "alertRules";

export function getFavouritesCollection(userId: string): CollectionReference<FavouriteDocument> {
  return getUserCollection<FavouriteDocument>(userId, "favourites");
}

export function getOrderedFavouritesQuery(userId: string): Query<FavouriteDocument> {
  return getFavouritesCollection(userId).orderBy("position");
}

/**
 * Appends `stationCode` to the caller's favourites unless it is already one. It reads, then writes:
 * call it after the other reads of `transaction` and before its other writes.
 */
export async function appendFavourite(
  transaction: Transaction,
  context: UserContext,
  stationCode: string,
): Promise<void> {
  const { docs } = await transaction.get(getOrderedFavouritesQuery(context.user.id));
  if (docs.some(({ id }) => id === stationCode)) return;
  enforceFavouriteLimit(docs.length, hasPremium(context));

  const lastPosition = docs.at(-1)?.data().position ?? -1;
  transaction.create(getFavouritesCollection(context.user.id).doc(stationCode), {
    stationCode,
    position: lastPosition + 1,
    createdAt: context.now,
  });
}
