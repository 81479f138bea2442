import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { defineThemedStyles } from "@/ui/theme";

type Props = { icon: IconName; title: string; subtitle: string; subtitleLineCount?: number };

export function Profile({ icon, title, subtitle, subtitleLineCount }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.profile}>
      <View style={styles.avatar}>
        <Icon name={icon} size={28} color="onPrimary" />
      </View>
      <View style={styles.labels}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary" color="textMuted" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  profile: { flexDirection: "row", alignItems: "center", gap: 14 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 28,
    backgroundColor: colors.primary,
  },
  labels: { flex: 1, gap: 2 },
}));
