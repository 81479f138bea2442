import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { type ColorName, TEXT_VARIANTS, type TextVariant, useColors } from "@/ui/theme";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

/** Body text follows the system size up to 200%; titles, which are already large, up to 130%. */
export function Text({ variant = "body", color = "text", style, ...props }: Props): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize > 20 ? 1.3 : 2}
      style={[variantStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}
