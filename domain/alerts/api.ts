import type { AlertEvent } from "@/domain/alerts/event";
import type { AlertSettings } from "@/domain/alerts/rule";
import type { StationHistory } from "@/domain/readings/history";

/** The last event of the previous page. */
export type AlertEventCursor = Pick<AlertEvent, "time" | "id">;

export type AlertEventPage = { events: AlertEvent[]; nextCursor: AlertEventCursor | null };

export type PreviewHistory = { startTime: number; endTime: number; series: StationHistory };

export type AlertsApi = {
  listAlertRules(input: null): AlertSettings[];
  /** Needs premium. Adds the station to the favourites; a change restarts the baseline. */
  saveAlertRule(input: AlertSettings): AlertSettings;
  /** Returns the events of the last 30 days, newest first. */
  listAlertEvents(input: { cursor: AlertEventCursor | null }): AlertEventPage;
  /** Needs premium. Returns the last 7 days without downsampling, for `simulateRule`. */
  getAlertPreviewHistory(input: { stationCode: string }): PreviewHistory;
};
