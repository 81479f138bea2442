import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/account/hooks/useAccount";
import { Profile } from "@/settings/components/Profile";
import { Card, RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";

export function AccountCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation("settings");
  const { data: account } = useAccount();
  return (
    <RowGroup>
      <Card>
        <Profile
          icon="fish"
          title={account?.pseudonym ?? t("account")}
          subtitle={email}
          subtitleLineCount={1}
        />
      </Card>
      <Row
        icon="person"
        title={t("pseudonym.title")}
        onPress={() => router.navigate("/settings/pseudonym")}
      />
      <Row
        icon="key"
        title={t("password.title")}
        onPress={() => router.navigate("/settings/password")}
      />
    </RowGroup>
  );
}
