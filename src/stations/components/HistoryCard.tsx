import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChartMessage } from "@/charts/ChartMessage";
import { DETAIL_CHART_HEIGHT, DetailChart } from "@/charts/DetailChart";
import { FREE_HISTORY_RANGE, HISTORY_RANGES, type HistoryRange } from "@/domain/readings/history";
import {
  getPrimaryQuantity,
  type LatestReading,
  QUANTITIES,
  type Quantity,
} from "@/domain/readings/reading";
import { useErrorMessage } from "@/i18n/useErrorMessage";
import { useAccess } from "@/premium/hooks/useAccess";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { useStationHistory } from "@/stations/hooks/useStationHistory";
import { Card } from "@/ui/content/Card";
import { SegmentedControl } from "@/ui/controls/SegmentedControl";
import { Skeleton, SkeletonBlock } from "@/ui/feedback/Skeleton";

export function HistoryCard({
  stationCode,
  reading,
}: {
  stationCode: string;
  reading: LatestReading;
}): ReactNode {
  const { t } = useTranslation("stations");
  const isPremium = useAccess() === "premium";
  const [selectedQuantity, setSelectedQuantity] = useState<Quantity>();
  const [selectedRange, setSelectedRange] = useState(FREE_HISTORY_RANGE);
  const selectPremiumRange = useGatedAction("premium", setSelectedRange);
  const quantity = selectedQuantity ?? getPrimaryQuantity(reading);
  const range = isPremium ? selectedRange : FREE_HISTORY_RANGE;

  const rangeOptions = HISTORY_RANGES.map((value) => {
    const option = { value, label: t(`range.${value}`) };
    const isLocked = !isPremium && value !== FREE_HISTORY_RANGE;
    return isLocked ? { ...option, icon: "lock-closed" as const, hint: t("chart.locked") } : option;
  });

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        {reading.flow && reading.height && (
          <SegmentedControl
            label={t("chart.quantityLabel")}
            options={QUANTITIES.map((value) => ({ value, label: t(`quantity.${value}`) }))}
            value={quantity}
            onChange={setSelectedQuantity}
            style={styles.control}
          />
        )}
        <SegmentedControl
          label={t("chart.rangeLabel")}
          options={rangeOptions}
          value={range}
          onChange={(value) =>
            value === FREE_HISTORY_RANGE ? setSelectedRange(value) : selectPremiumRange(value)
          }
          style={styles.control}
        />
      </View>
      <HistoryChart stationCode={stationCode} quantity={quantity} range={range} />
    </Card>
  );
}

type ChartProps = { stationCode: string; quantity: Quantity; range: HistoryRange };

function HistoryChart({ stationCode, quantity, range }: ChartProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: history, error, refetch } = useStationHistory(stationCode, range);

  if (history) return <DetailChart points={history[quantity]} quantity={quantity} range={range} />;
  if (error) {
    return (
      <ChartMessage
        height={DETAIL_CHART_HEIGHT}
        icon="cloud-offline-outline"
        message={getErrorMessage(error)}
        action={{ label: t("actions.retry"), onPress: refetch }}
      />
    );
  }
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock width="100%" height={DETAIL_CHART_HEIGHT - 24} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: 8, padding: 12, paddingBottom: 0 },
  control: { flexGrow: 1 },
  skeleton: { padding: 12 },
});
