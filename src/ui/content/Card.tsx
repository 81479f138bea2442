import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_RADIUS, defineThemedStyles } from "@/ui/theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A card of rows, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={useStyles().card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  card: { borderRadius: CARD_RADIUS, overflow: "hidden", backgroundColor: colors.cardBackground },
  padded: { padding: 16, gap: 12 },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
