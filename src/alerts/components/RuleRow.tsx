import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAlertRule, useSaveAlertRule } from "@/alerts/hooks/useAlertRules";
import { useAlertSummary } from "@/alerts/hooks/useAlertStatus";
import { openAlertSettings } from "@/alerts/openAlertSettings";
import type { AlertSettings } from "@/domain/alerts/rule";
import { formatStationLabel, type Station } from "@/domain/stations/station";
import { useErrorMessage } from "@/i18n/useErrorMessage";
import { useAccess } from "@/premium/hooks/useAccess";
import { Row } from "@/ui/content/Row";
import { Toggle } from "@/ui/controls/Toggle";
import { showToast } from "@/ui/feedback/Toast";

/** The switch is beside the row's button, not in it, so that screen readers reach both. */
export function RuleRow({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation("alerts");
  const rule = useAlertRule(station.code);
  const summary = useAlertSummary(station.code);
  const stationLabel = formatStationLabel(station);
  return (
    <View style={styles.row}>
      <View style={styles.button}>
        <Row
          title={stationLabel}
          subtitle={summary ?? t("noRule")}
          accessory={rule ? null : undefined}
          onPress={() => openAlertSettings(station.code)}
        />
      </View>
      {rule && <RuleSwitch rule={rule} label={t("switchLabel", { station: stationLabel })} />}
    </View>
  );
}

function RuleSwitch({ rule, label }: { rule: AlertSettings; label: string }): ReactNode {
  const { t } = useTranslation("alerts");
  const getErrorMessage = useErrorMessage();
  const isPremium = useAccess() === "premium";
  const saveRule = useSaveAlertRule();
  const shownRule = saveRule.isPending ? saveRule.variables : rule;

  function setEnabled(enabled: boolean): void {
    // The callbacks of `mutate` do not run once the user has left the screen.
    saveRule
      .mutateAsync({ ...rule, enabled })
      .catch((error: unknown) => showToast(t("switchFailed", { reason: getErrorMessage(error) })));
  }

  return (
    <View style={styles.switch}>
      <Toggle
        label={label}
        value={shownRule.enabled && isPremium}
        onChange={setEnabled}
        isDisabled={!isPremium}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  button: { flex: 1 },
  switch: { paddingRight: 16 },
});
