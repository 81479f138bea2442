import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sortExitPoints } from "@/domain/exitPoints/exitPoint";
import type { Position } from "@/domain/geo/position";
import { ExitPointButton } from "@/exitPoints/components/ExitPointButton";
import { useExitPoints } from "@/exitPoints/hooks/useExitPoints";
import { useFormatters } from "@/i18n/useFormatters";
import { CARD_RADIUS, defineThemedStyles, FLOATING_SHADOW } from "@/ui/theme";

type Props = { origin: Position | null; isLongPressEnabled: boolean };

/** Shows the distance and bearing from `origin` to the nearest exit point, and opens the list. */
export function NearestExitCard({ origin, isLongPressEnabled }: Props): ReactNode {
  const { t } = useTranslation(["exitPoints", "common"]);
  const { formatDirection } = useFormatters();
  const styles = useStyles();
  const { exitPoints, isLoaded, error } = useExitPoints();
  const [nearest] = sortExitPoints(exitPoints, origin);

  function getSummary(): { title: string; subtitle?: string } {
    if (nearest && origin) {
      const direction = formatDirection(origin, nearest);
      return { title: nearest.label, subtitle: t("summary.nearest", { direction }) };
    }
    if (nearest) {
      return { title: t("listTitle"), subtitle: t("summary.count", { count: exitPoints.length }) };
    }
    if (!isLoaded) {
      return { title: t("listTitle"), subtitle: t(error ? "common:loadFailed" : "common:loading") };
    }
    return {
      title: t("empty.title"),
      subtitle: isLongPressEnabled ? t("summary.hint") : undefined,
    };
  }

  return (
    <View style={styles.card}>
      <ExitPointButton
        {...getSummary()}
        entry={nearest && origin ? nearest.entry : null}
        onPress={() => router.navigate("/exit-points")}
      />
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  card: {
    flex: 1,
    flexDirection: "row",
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
}));
