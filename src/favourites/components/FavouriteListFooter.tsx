import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_FREE_FAVOURITE_COUNT } from "@/domain/favourites/limits";
import { useAccess } from "@/premium/hooks/useAccess";
import { openPaywall } from "@/premium/openPaywall";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Text } from "@/ui/Text";
import { CARD_GAP } from "@/ui/theme";

export function FavouriteListFooter({ favouriteCount }: { favouriteCount: number }): ReactNode {
  const { t } = useTranslation("favourites");
  const isFree = useAccess() === "free";

  return (
    <View style={styles.footer}>
      {isFree && (
        <RowGroup>
          <Row
            icon="star"
            title={t("freeLimit.title", { used: favouriteCount, limit: MAX_FREE_FAVOURITE_COUNT })}
            subtitle={t("freeLimit.message")}
            onPress={openPaywall}
          />
        </RowGroup>
      )}
      {favouriteCount > 1 && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t("reorderHint")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: CARD_GAP }, hint: { textAlign: "center" } });
