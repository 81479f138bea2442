export const PUSH_PLATFORMS = ["ios", "android"] as const;

/** An APNs token on iOS, an FCM token on Android. */
export type PushToken = { value: string; platform: (typeof PUSH_PLATFORMS)[number] };

export type PushChannel = "flow" | "distress";

/** The screen that a tap on the notification opens. */
export type PushTarget =
  { type: "station"; stationCode: string } | { type: "distress"; alertId: string };

export type PushPayload = {
  title: string;
  body: string;
  channel: PushChannel;
  target: PushTarget;
  /** A later push with the same key replaces this one on the phone. */
  collapseKey: string;
  /** Epoch milliseconds after which an undelivered push is dropped. */
  expiresAt: number;
};
