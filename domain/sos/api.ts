import type {
  DistressAlertDetail,
  DistressRequest,
  SentDistressAlert,
} from "@/domain/sos/distressAlert";

export type SosApi = {
  /** Creates an alert, or repeats the caller's active one for the users not yet notified. */
  sendDistressAlert(input: DistressRequest): SentDistressAlert;
  /** Returns the caller's latest alert of the last 24 h. */
  getSentDistressAlert(input: null): SentDistressAlert | null;
  cancelDistressAlert(input: { id: string }): SentDistressAlert;
  /** Returns the active alerts of which the caller is a recipient, newest first. */
  listReceivedDistressAlerts(input: null): DistressAlertDetail[];
  getDistressAlert(input: { id: string }): DistressAlertDetail;
  acknowledgeDistressAlert(input: { id: string }): DistressAlertDetail;
};
