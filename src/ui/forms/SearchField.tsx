import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { IconButton } from "@/ui/controls/IconButton";
import { Icon } from "@/ui/Icon";
import { CONTROL_RADIUS, defineThemedStyles, useColors } from "@/ui/theme";

const MAX_QUERY_LENGTH = 100;

type Props = { placeholder: string; value: string; onChange(value: string): void };

export function SearchField({ placeholder, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textMuted"
          label={t("actions.clear")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.controlBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 8,
    fontSize: 17,
    color: colors.text,
  },
}));
