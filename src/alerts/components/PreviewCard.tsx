import { type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type AlertFormValues, parseFormValues } from "@/alerts/formValues";
import { usePreviewHistory } from "@/alerts/hooks/usePreviewHistory";
import { ChartMessage } from "@/charts/ChartMessage";
import { MiniChart } from "@/charts/MiniChart";
import type { PreviewHistory } from "@/domain/alerts/api";
import { getWatchedQuantity } from "@/domain/alerts/rule";
import { alertSettingsSchema } from "@/domain/alerts/settingsSchema";
import { simulateRule } from "@/domain/alerts/simulateRule";
import { downsampleSeries } from "@/domain/readings/downsample";
import { Card } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { SkeletonCards } from "@/ui/feedback/Skeleton";

const CARD_HEIGHT = 160;
const CHART_HEIGHT = 92;
const CHART_POINT_COUNT = 600;

/** Five pushes a day. */
const FREQUENT_ALERT_COUNT = 35;

type Props = { values: AlertFormValues };

/** Shows the pushes that the form's settings would have given over the last 7 days. */
export function PreviewCard({ values }: Props): ReactNode {
  const { t } = useTranslation(["alerts", "common"]);
  const { data: history, error, refetch } = usePreviewHistory(values.stationCode);
  // Keeps the simulation out of the render that answers a keystroke.
  const deferredValues = useDeferredValue(values);
  if (!history && !error) return <SkeletonCards cardCount={1} cardHeight={CARD_HEIGHT} />;

  return (
    <Card style={styles.card}>
      {history ? (
        <Simulation values={deferredValues} history={history} />
      ) : (
        <ChartMessage
          height={CARD_HEIGHT}
          message={t("preview.failed")}
          action={{ label: t("common:actions.retry"), onPress: refetch }}
        />
      )}
    </Card>
  );
}

function Simulation({ values, history }: Props & { history: PreviewHistory }): ReactNode {
  const { t } = useTranslation("alerts", { keyPrefix: "preview" });
  const { series, startTime, endTime } = history;
  const quantity = getWatchedQuantity(values);
  const points = series[quantity];
  if (points.length === 0) return <ChartMessage height={CARD_HEIGHT} message={t("noReadings")} />;

  const isValid = alertSettingsSchema.isValidSync(values);
  const notifications = isValid ? simulateRule(parseFormValues(values), points, endTime) : [];
  return (
    <>
      <Row
        title={isValid ? t("count", { count: notifications.length }) : t("title")}
        subtitle={t(isValid ? "subtitle" : "invalid")}
      />
      <MiniChart
        height={CHART_HEIGHT}
        points={downsampleSeries(points, CHART_POINT_COUNT)}
        markers={notifications.map(({ time, toValue }) => ({ time, value: toValue }))}
        quantity={quantity}
        startTime={startTime}
        endTime={endTime}
      />
      {values.kind === "change" && notifications.length > FREQUENT_ALERT_COUNT && (
        <View style={styles.advice}>
          <Note icon="bulb-outline">{t("frequent")}</Note>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  advice: { padding: 12 },
});
