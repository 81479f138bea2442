import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useSessionUser } from "@/account/session";
import { AccountCard } from "@/settings/components/AccountCard";
import { PermissionSection } from "@/settings/components/PermissionSection";
import { PremiumCard } from "@/settings/components/PremiumCard";
import { SessionActions } from "@/settings/components/SessionActions";
import { SignInCard } from "@/settings/components/SignInCard";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Section } from "@/ui/content/Section";
import { TabScreen } from "@/ui/layout/TabScreen";
import { Text } from "@/ui/Text";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common", "legal"]);
  const user = useSessionUser();
  return (
    <TabScreen title={t("common:tabs.settings")}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        {user ? <AccountCard email={user.email} /> : <SignInCard />}
        <PremiumCard />
        <RowGroup>
          <Row icon="warning" title={t("reports")} onPress={() => router.navigate("/reports")} />
        </RowGroup>
        <PermissionSection />
        <Section title={t("about")}>
          <RowGroup>
            <Row
              icon="shield-checkmark"
              title={t("legal:privacy.title")}
              onPress={() => router.navigate("/legal/privacy")}
            />
            <Row
              icon="document-text"
              title={t("legal:terms.title")}
              onPress={() => router.navigate("/legal/terms")}
            />
            <Row
              icon="library"
              title={t("legal:credits.title")}
              onPress={() => router.navigate("/legal/credits")}
            />
          </RowGroup>
        </Section>
        {user && <SessionActions />}
        <Text variant="secondary" color="textMuted" style={styles.version}>
          {t("version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingBottom: SCREEN_PADDING },
  version: { textAlign: "center" },
});
