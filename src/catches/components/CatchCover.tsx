import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { LocalCatch } from "@/catches/localCatch";
import { PhotoImage } from "@/photos/PhotoImage";
import { Icon } from "@/ui/Icon";
import { defineThemedStyles, useColors } from "@/ui/theme";

const WAVE_PATHS = [
  "M0 38C18 24 32 50 52 38S84 26 100 36V100H0Z",
  "M0 60C22 72 36 48 58 58S86 68 100 56V100H0Z",
  "M0 84C20 72 38 92 60 82S88 76 100 82V100H0Z",
];

type Props = { record: LocalCatch; iconSize: number; style: StyleProp<ViewStyle> };

/** The first photo of a catch, or a fish in the water if it has none. */
export function CatchCover({ record, iconSize, style }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [photo] = record.photos;
  if (photo) return <PhotoImage {...photo} style={style} />;
  return (
    <View style={[styles.water, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.primary} opacity={0.1} />
        ))}
      </Svg>
      <Icon name="fish" size={iconSize} color="primary" />
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  water: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.controlBackground,
  },
}));
