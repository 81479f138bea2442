import { ApiError } from "@/domain/api/ApiError";

export const MAX_FREE_FAVOURITE_COUNT = 3;

export const MAX_FAVOURITE_COUNT = 100;

/** Throws unless a user who has `favouriteCount` favourites may add one more. */
export function enforceFavouriteLimit(favouriteCount: number, isPremium: boolean): void {
  if (favouriteCount >= MAX_FAVOURITE_COUNT) {
    throw new ApiError("limit-reached", `A user can have ${MAX_FAVOURITE_COUNT} favourites`);
  }
  if (!isPremium && favouriteCount >= MAX_FREE_FAVOURITE_COUNT) {
    throw new ApiError(
      "favourite-limit",
      `A free user can have ${MAX_FREE_FAVOURITE_COUNT} favourites and has ${favouriteCount}`,
    );
  }
}
