import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/i18n/useErrorMessage";
import type { Action } from "@/ui/controls/Button";
import { Touchable } from "@/ui/controls/Touchable";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { useIsOnline } from "@/ui/hooks/useIsOnline";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { CONTROL_RADIUS, getTint, useColors } from "@/ui/theme";

const TONE_COLORS = {
  neutral: "textMuted",
  success: "success",
  warning: "rising",
  error: "error",
} as const;

type Props = { icon: IconName; message: string; tone?: keyof typeof TONE_COLORS; action?: Action };

export function Banner({ icon, message, tone = "neutral", action }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[TONE_COLORS[tone]]) }]}>
      <Icon name={icon} size={20} color={TONE_COLORS[tone]} />
      <View style={styles.content}>
        <Text variant="secondary">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} hitSlop={12}>
            <Text variant="secondaryStrong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Marks cached content. With a poor signal, the phone is online and `hasRefreshFailed` is true. */
export function OfflineBanner({ hasRefreshFailed }: { hasRefreshFailed?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) return null;
  const message = t(isOnline ? "offline.refreshFailed" : "offline.banner");
  return <Banner icon="cloud-offline-outline" message={message} />;
}

/** Shows and announces why an action failed. Renders nothing if `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  return message && <Banner icon="alert-circle" tone="error" message={message} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: 12, borderRadius: CONTROL_RADIUS },
  content: { flex: 1, gap: 4 },
});
