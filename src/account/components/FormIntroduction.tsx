import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RiverIllustration } from "@/ui/feedback/RiverIllustration";
import type { IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

/** On a shorter screen, the illustration would push the fields out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

type Props = { icon: IconName; title: string; message: string; email?: string };

export function FormIntroduction({ icon, title, message, email }: Props): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      {height >= MIN_ILLUSTRATED_HEIGHT && <RiverIllustration icon={icon} />}
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle" style={styles.centered}>
          {title}
        </Text>
        <Text color="textMuted" style={styles.centered}>
          {message}
        </Text>
        {email !== undefined && (
          <Text variant="bodyStrong" style={styles.centered}>
            {email}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: 16, paddingBottom: 8 },
  texts: { alignSelf: "stretch", gap: 4 },
  centered: { textAlign: "center" },
});
