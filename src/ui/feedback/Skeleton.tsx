import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { Card } from "@/ui/content/Card";
import { CARD_GAP, defineThemedStyles } from "@/ui/theme";

export function SkeletonBlock(size: { width: DimensionValue; height: number }): ReactNode {
  return <View style={[useStyles().block, size]} />;
}

/** Groups skeleton blocks into one element that screen readers announce as loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={useStyles().group}>
      {children}
    </View>
  );
}

type CardsProps = { cardHeight: number; cardCount?: number };

export function SkeletonCards({ cardHeight, cardCount = 3 }: CardsProps): ReactNode {
  return (
    <Skeleton>
      {range(cardCount).map((index) => (
        <Card key={index} style={{ height: cardHeight }}>
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock width="65%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  block: { borderRadius: 10, backgroundColor: colors.controlBackground },
  group: { gap: CARD_GAP },
}));
