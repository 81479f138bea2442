import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

type Props = Omit<PressableProps, "onPress" | "style"> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** A button that dims while pressed. `onPress` receives no event, so any function can be passed. */
export function Touchable({ style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
