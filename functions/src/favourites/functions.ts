import type { FavouritesApi } from "@/domain/favourites/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import {
  addFavourite,
  removeFavourite,
  reorderFavourites,
} from "@/functions/favourites/editFavourites";
import { listFavourites } from "@/functions/favourites/listFavourites";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createFavouriteFunctions(services: ServerServices): Callables<FavouritesApi> {
  return {
    listFavourites: createUserCallable(services, listFavourites),
    addFavourite: createUserCallable(services, addFavourite),
    removeFavourite: createUserCallable(services, removeFavourite),
    reorderFavourites: createUserCallable(services, reorderFavourites),
  };
}
