export type ExitPointsApi = object;
