import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocationPermission } from "@/location/useLocationPermission";
import { useAccess } from "@/premium/hooks/useAccess";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";

/** Calls `onStart` once the user has premium and has allowed location. */
export function StartAlertRow({ onStart }: { onStart(): void }): ReactNode {
  const { t } = useTranslation("sos");
  const access = useAccess();
  const location = useLocationPermission();
  // If the account could not be loaded, the server decides.
  const isUnlocked = access === "premium" || access === "unknown";

  async function startWithLocation(): Promise<void> {
    if (location.status === "granted" || (await location.requestPermission()) === "granted") {
      onStart();
    }
  }
  const startAfterUnlock = useGatedAction("premium", startWithLocation);

  return (
    <RowGroup>
      {location.status === "denied" ? (
        <Row
          icon="radio-outline"
          iconColor="textMuted"
          titleColor="textMuted"
          title={t("form.open")}
          subtitle={t("form.needsLocation")}
        />
      ) : (
        <Row
          icon={isUnlocked ? "radio-outline" : "lock-closed"}
          title={t("form.open")}
          subtitle={t(isUnlocked ? "form.summary" : "form.premiumOnly")}
          onPress={isUnlocked ? startWithLocation : startAfterUnlock}
        />
      )}
    </RowGroup>
  );
}
