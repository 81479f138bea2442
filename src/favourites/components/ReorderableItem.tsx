import { impactAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";

import { CARD_GAP, CARD_RADIUS, FLOATING_SHADOW } from "@/ui/theme";

export const LONG_PRESS_MS = 350;

type Props = {
  index: number;
  itemCount: number;
  children: ReactNode;
  onPress(): void;
  onMove(targetIndex: number): void;
};

/** A list item that a long press starts to drag, and that a screen reader moves by actions. */
export function ReorderableItem({ index, itemCount, children, onPress, onMove }: Props): ReactNode {
  const { t } = useTranslation("favourites");
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const moves = [
    { name: "moveUp", label: t("moveUp"), targetIndex: index - 1 },
    { name: "moveDown", label: t("moveDown"), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < itemCount);

  return (
    <Pressable
      role="button"
      onPress={onPress}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => {
        void impactAsync();
        startDrag();
      }}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = moves.find(({ name }) => name === nativeEvent.actionName);
        if (move) onMove(move.targetIndex);
      }}
      style={({ pressed }) => [styles.item, isDragged ? styles.dragged : pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The list measures its cells to position a dragged item, so the gap has to be inside the cell.
  item: { marginBottom: CARD_GAP, borderRadius: CARD_RADIUS },
  pressed: { opacity: 0.6 },
  dragged: { boxShadow: FLOATING_SHADOW },
});
