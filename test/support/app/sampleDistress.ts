import { DEV_POSITION } from "@/dev/backend/config";
import {
  DISTRESS_LIFETIME_MS,
  type DistressAlertDetail,
  type SentDistressAlert,
} from "@/domain/sos/distressAlert";

export const ALERT_ID = "7f3c1c0e-52f1-4a43-9d1b-0c6a3f1e8b27";

/** 2 km north of the phone's default position. */
export const NEARBY_POSITION = { lat: DEV_POSITION.lat + 0.018, lon: DEV_POSITION.lon };

function buildSummary() {
  return {
    id: ALERT_ID,
    state: "active" as const,
    createdAt: Date.now(),
    expiresAt: Date.now() + DISTRESS_LIFETIME_MS,
    acknowledgedCount: 0,
  };
}

export function buildSentAlert(overrides: Partial<SentDistressAlert> = {}): SentDistressAlert {
  return {
    ...buildSummary(),
    recipientsCount: 2,
    notifiedCount: 2,
    isNotifying: false,
    ...overrides,
  };
}

export function buildReceivedAlert(
  overrides: Partial<DistressAlertDetail> = {},
): DistressAlertDetail {
  return {
    ...buildSummary(),
    senderPseudonym: "Ombre 27",
    position: { ...NEARBY_POSITION, accuracyMetres: 12 },
    message: "Stuck on the gravel bar",
    isSender: false,
    hasAcknowledged: false,
    ...overrides,
  };
}
