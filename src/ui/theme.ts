import { StyleSheet, type TextStyle, useColorScheme } from "react-native";

const LIGHT_COLORS = {
  screenBackground: "#F2F6F5",
  cardBackground: "#FFFFFF",
  controlBackground: "#E3EEEE",
  border: "#D9E3E3",
  text: "#0E2226",
  textMuted: "#4F6569",
  primary: "#0B6E7A",
  onPrimary: "#FFFFFF",
  rising: "#A84A08",
  falling: "#1F63C4",
  success: "#1B7A43",
  error: "#C8281E",
  emergency: "#C8281E",
  onEmergency: "#FFFFFF",
  star: "#B87E00",
  mapBackground: "#E8ECE3",
  markerOutline: "#FFFFFF",
  nearbyUser: "#7A4FD0",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  screenBackground: "#07171B",
  cardBackground: "#11262C",
  controlBackground: "#1A363D",
  border: "#26434A",
  text: "#EEF6F6",
  textMuted: "#9DB4B8",
  primary: "#4CC9D6",
  onPrimary: "#04262B",
  rising: "#FFB066",
  falling: "#8DB8FF",
  success: "#5FD394",
  error: "#FF8A80",
  emergency: "#C8281E",
  onEmergency: "#FFFFFF",
  star: "#F5C04A",
  mapBackground: "#0B1B1D",
  markerOutline: "#04262B",
  nearbyUser: "#BFA3FF",
};

export const TEXT_VARIANTS = {
  mainValue: { fontSize: 56, lineHeight: 64, fontWeight: "700", letterSpacing: -1.5 },
  screenTitle: { fontSize: 34, lineHeight: 41, fontWeight: "700", letterSpacing: -0.8 },
  sheetTitle: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.6 },
  cardTitle: { fontSize: 20, lineHeight: 25, fontWeight: "600", letterSpacing: -0.3 },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  secondary: { fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = "0 2px 10px rgba(7, 23, 27, 0.22)";

export function useIsDark(): boolean {
  return useColorScheme() === "dark";
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns `color`, a six-digit hex value, at 10% opacity: a background for text of that colour. */
export function getTint(color: string): string {
  return `${color}1A`;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function defineThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
