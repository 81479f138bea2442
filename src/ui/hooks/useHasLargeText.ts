import { useWindowDimensions } from "react-native";

/** Returns true if the system text is so large that side-by-side labels should stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4;
}
