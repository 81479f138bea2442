import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/ui/controls/IconButton";
import { TextField } from "@/ui/forms/TextField";

export function PasswordField(props: ComponentProps<typeof TextField>): ReactNode {
  const { t } = useTranslation("account");
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      accessory={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          variant="plain"
          color="textMuted"
          label={t(isVisible ? "password.hide" : "password.show")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
