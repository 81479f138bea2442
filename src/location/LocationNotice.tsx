import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocationPermission } from "@/location/useLocationPermission";
import { Banner } from "@/ui/feedback/Banner";

/** Says why the position is needed and offers to grant it. Renders nothing once granted. */
export function LocationNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = useLocationPermission();
  if (status === undefined || status === "granted") return null;

  const label = t(status === "denied" ? "actions.openSettings" : "actions.allow");
  return (
    <Banner
      icon="location-outline"
      message={message}
      action={{ label, onPress: requestPermission }}
    />
  );
}
