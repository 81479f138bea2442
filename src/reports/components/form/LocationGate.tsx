import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocationPermission } from "@/location/useLocationPermission";
import { EmptyState } from "@/ui/feedback/EmptyState";

/** Renders `children` once the location permission is granted: a report has no manual position. */
export function LocationGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { status, requestPermission } = useLocationPermission();
  if (status === undefined) return null;
  if (status === "granted") return children;

  const label = t(status === "denied" ? "common:actions.openSettings" : "common:actions.allow");
  return (
    <EmptyState
      icon="location-outline"
      title={t("position.permissionTitle")}
      message={t("position.permissionMessage")}
      action={{ label, onPress: requestPermission }}
    />
  );
}
