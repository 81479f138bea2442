import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useLocationPermission } from "@/location/useLocationPermission";
import { useAccess } from "@/premium/hooks/useAccess";
import { useVisibility } from "@/presence/hooks/useVisibility";
import { Toggle } from "@/ui/controls/Toggle";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { defineThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, useColors } from "@/ui/theme";

/** Turning visibility on needs premium and location. Turning it off is always possible. */
export function VisibilityToggle(): ReactNode {
  const { t } = useTranslation("presence");
  const colors = useColors();
  const styles = useStyles();
  const { isVisible, isSaving, setVisible } = useVisibility();
  const isPremium = useAccess() === "premium";
  const hasLocation = useLocationPermission().status === "granted";
  const canChange = isVisible || (isPremium && hasLocation);

  return (
    <View style={styles.pill}>
      {isSaving ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon
          name={isVisible ? "eye" : "eye-off"}
          size={20}
          color={isVisible ? "primary" : "textMuted"}
        />
      )}
      <Text aria-hidden variant="secondaryStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
        {t("visibleToOthers")}
      </Text>
      <View>
        <Toggle
          label={t("visibleToOthers")}
          value={isVisible}
          onChange={setVisible}
          isDisabled={isSaving || !canChange}
        />
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexShrink: 1,
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
}));
