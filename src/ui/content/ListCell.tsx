import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, defineThemedStyles } from "@/ui/theme";

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One item of a virtualised list. Consecutive cells look like a `RowGroup`. */
export function ListCell({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast ? styles.last : styles.separated]}>
      {children}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  cell: { backgroundColor: colors.cardBackground },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  separated: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
}));
