export type NotificationsApi = object;
