export type CatchesApi = object;
