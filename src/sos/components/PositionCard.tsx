import { compact } from "es-toolkit";
import { openSettings } from "expo-linking";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Share, StyleSheet, View } from "react-native";

import { isPositionApproximate } from "@/domain/geo/accuracy";
import { useFormatters } from "@/i18n/useFormatters";
import type { Fix } from "@/location/fix";
import { FailureBanner } from "@/sos/components/FailureBanner";
import { PositionReadout } from "@/sos/components/PositionReadout";
import { usePositionText } from "@/sos/hooks/usePositionText";
import { Card } from "@/ui/content/Card";
import { IconButton } from "@/ui/controls/IconButton";
import { Banner } from "@/ui/feedback/Banner";
import { useNow } from "@/ui/hooks/useNow";

/** Five decimals of a degree are about 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

export function PositionCard({ fix }: { fix: Fix }): ReactNode {
  const { t } = useTranslation(["sos", "common"]);
  const { formatAge } = useFormatters();
  const now = useNow();
  const { accuracy } = usePositionText(fix);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function sharePosition(): void {
    // Signed degrees with a decimal point, which map apps parse in every language.
    const coordinates = [fix.lat, fix.lon]
      .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(", ");
    const message = compact([t("position.shareText", { coordinates }), accuracy]).join("\n");
    setHasShareFailed(false);
    Share.share({ message }).catch(() => setHasShareFailed(true));
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.readout}>
          <PositionReadout
            title={t("position.title")}
            position={fix}
            age={formatAge(fix.time, now)}
          />
        </View>
        <IconButton
          icon="share-outline"
          variant="plain"
          color="primary"
          label={t("position.share")}
          onPress={sharePosition}
        />
      </View>
      {hasShareFailed && <FailureBanner message={t("position.shareFailed")} />}
      {isPositionApproximate(fix) && (
        <Banner
          icon="locate-outline"
          tone="warning"
          message={t("position.approximate")}
          action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -8 },
  readout: { flex: 1 },
});
