import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MiniChart } from "@/charts/MiniChart";
import type { Favourite } from "@/domain/favourites/favourite";
import { HISTORY_DURATIONS_MS } from "@/domain/readings/history";
import { getPrimaryQuantity } from "@/domain/readings/reading";
import { FavouriteHeading } from "@/favourites/components/FavouriteHeading";
import { useLanguage } from "@/i18n/language";
import { useAccess } from "@/premium/hooks/useAccess";
import { summariseReading } from "@/stations/readingSummary";
import { Card } from "@/ui/content/Card";
import { useNow } from "@/ui/hooks/useNow";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { formatWeather } from "@/weather/formatWeather";

type Props = { favourite: Favourite; alertStatus: ReactNode };

export function FavouriteCard({ favourite, alertStatus }: Props): ReactNode {
  const { latestReading, points, weather } = favourite;
  const access = useAccess();
  const language = useLanguage();
  const now = useNow();

  return (
    <Card style={styles.card}>
      <FavouriteHeading favourite={favourite} now={now} />
      <MiniChart
        hasLabels
        points={points}
        quantity={getPrimaryQuantity(latestReading)}
        startTime={now - HISTORY_DURATIONS_MS["24h"]}
        endTime={now}
        height={92}
        isStale={summariseReading(latestReading, now)?.isStale}
      />
      {(access === "premium" || access === "lapsed") && (
        <View style={styles.footer}>
          {access === "premium" && weather && (
            <View style={styles.weather}>
              <Icon name="thermometer-outline" size={15} color="textMuted" />
              <Text variant="caption" color="textMuted" style={styles.weatherText}>
                {formatWeather(weather, language)}
              </Text>
            </View>
          )}
          {alertStatus}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
    rowGap: 2,
    paddingHorizontal: 16,
    paddingTop: 6,
    paddingBottom: 12,
  },
  weather: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 4 },
  weatherText: { flexShrink: 1 },
});
