export type FavouritesApi = object;
