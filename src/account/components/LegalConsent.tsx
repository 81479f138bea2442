import { Link } from "expo-router";
import type { ReactNode } from "react";
import { Trans } from "react-i18next";

import { Text } from "@/ui/Text";
import { defineThemedStyles } from "@/ui/theme";

export function LegalConsent(): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="secondary" color="textMuted" style={styles.consent}>
      <Trans
        ns="account"
        i18nKey="consent"
        components={{
          terms: <Link href="/legal/terms" style={styles.link} />,
          privacy: <Link href="/legal/privacy" style={styles.link} />,
        }}
      />
    </Text>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  consent: { marginTop: "auto", textAlign: "center" },
  link: { color: colors.primary, fontWeight: "600" },
}));
