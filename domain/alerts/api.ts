export type AlertsApi = object;
