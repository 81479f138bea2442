import { useTranslation } from "react-i18next";

import { type AlertStatus, getAlertStatus } from "@/alerts/alertStatus";
import { useAlertRule } from "@/alerts/hooks/useAlertRules";
import { formatConditionValue } from "@/domain/alerts/conditionValue";
import { useLanguage } from "@/i18n/language";
import { useNotificationPermission } from "@/notifications/useNotificationPermission";
import { useAccess } from "@/premium/hooks/useAccess";
import { useLatestReading } from "@/stations/hooks/useStations";
import { useNow } from "@/ui/hooks/useNow";

/** Returns null for a station without a rule. */
export function useAlertStatus(stationCode: string): AlertStatus | null {
  const rule = useAlertRule(stationCode);
  const reading = useLatestReading(stationCode);
  const isLapsed = useAccess() === "lapsed";
  const { status: permission } = useNotificationPermission();
  const areNotificationsOff = permission === "denied" || permission === "undetermined";
  const now = useNow();
  return rule ? getAlertStatus(rule, { reading, isLapsed, areNotificationsOff, now }) : null;
}

/** Returns "Alert on · rises of 5.0 m³/s", or null for a station without a rule. */
export function useAlertSummary(stationCode: string): string | null {
  const { t } = useTranslation("alerts");
  const language = useLanguage();
  const rule = useAlertRule(stationCode);
  const status = useAlertStatus(stationCode);
  if (!rule || !status) return null;
  const value = formatConditionValue(rule, language);
  return `${t(`status.${status}`)} · ${t(`condition.${rule.kind}.${rule.direction}`, { value })}`;
}
