import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLocationPermission } from "@/location/useLocationPermission";
import { useAccess } from "@/premium/hooks/useAccess";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { Card } from "@/ui/content/Card";
import { Button } from "@/ui/controls/Button";
import { Text } from "@/ui/Text";

/** Calls `onStart` once the user has premium and has allowed location. */
export function StartAlertCard({ onStart }: { onStart(): void }): ReactNode {
  const { t } = useTranslation("sos");
  const access = useAccess();
  const location = useLocationPermission();
  const isLocationDenied = location.status === "denied";
  // If the account could not be loaded, the server decides.
  const isUnlocked = access === "premium" || access === "unknown";
  const caption = t(isUnlocked ? "form.summary" : "form.premiumOnly");

  async function startWithLocation(): Promise<void> {
    if (location.status === "granted" || (await location.requestPermission()) === "granted") {
      onStart();
    }
  }
  const startAfterUnlock = useGatedAction("premium", startWithLocation);

  return (
    <Card>
      <Button
        variant={isUnlocked ? "primary" : "secondary"}
        icon={isUnlocked ? "radio-outline" : "lock-closed"}
        label={t("form.open")}
        isDisabled={isLocationDenied}
        onPress={isUnlocked ? startWithLocation : startAfterUnlock}
      />
      <Text variant="secondary" color="textMuted" style={styles.caption}>
        {isLocationDenied ? t("form.needsLocation") : caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { textAlign: "center" } });
