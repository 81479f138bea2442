export type ReportsApi = object;
