import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";

import { useColors, useIsDark } from "@/ui/theme";

/** Applies the app's colours to headers, the tab bar, the status bar and the root view. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {
      primary: colors.primary,
      background: colors.screenBackground,
      card: colors.screenBackground,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };

  useEffect(() => {
    void setBackgroundColorAsync(colors.screenBackground);
  }, [colors]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
