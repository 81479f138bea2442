import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmergencyCallButton } from "@/sos/components/EmergencyCallButton";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { CARD_GAP, defineThemedStyles, SCREEN_PADDING } from "@/ui/theme";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState
        icon="construct-outline"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("actions.retry"), onPress: retry }}
      />
      <EmergencyCallButton />
    </SafeAreaView>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  screen: {
    flex: 1,
    gap: CARD_GAP,
    padding: SCREEN_PADDING,
    backgroundColor: colors.screenBackground,
  },
}));
