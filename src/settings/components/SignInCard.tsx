import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Profile } from "@/settings/components/Profile";
import { Card } from "@/ui/content/Card";
import { Button } from "@/ui/controls/Button";

export function SignInCard(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <Card>
      <Profile icon="person" title={t("account")} subtitle={t("signInMessage")} />
      <Button label={t("common:actions.signIn")} onPress={() => router.navigate("/sign-in")} />
    </Card>
  );
}
