import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MeasuredPosition } from "@/domain/geo/accuracy";
import { usePositionText } from "@/sos/hooks/usePositionText";
import { Measurement } from "@/ui/content/Measurement";
import { Text } from "@/ui/Text";

type Props = { title: string; position: MeasuredPosition; age?: string };

/** Coordinates and their accuracy, laid out to be read to an operator. */
export function PositionReadout({ title, position, age }: Props): ReactNode {
  const { coordinates, accuracy } = usePositionText(position);
  return (
    <View accessible style={styles.readout}>
      <Text variant="secondary" color="textMuted">
        {title}
      </Text>
      <Measurement value={coordinates} />
      <Text variant="secondary" color="textMuted">
        {compact([accuracy, age]).join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ readout: { gap: 2 } });
