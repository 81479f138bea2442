export type SosApi = object;
