export type PresenceApi = object;
