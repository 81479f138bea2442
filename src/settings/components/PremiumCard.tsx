import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccount } from "@/account/hooks/useAccount";
import { useErrorMessage } from "@/i18n/useErrorMessage";
import { useFormatters } from "@/i18n/useFormatters";
import { useAccess } from "@/premium/hooks/useAccess";
import { openPaywall } from "@/premium/openPaywall";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Button } from "@/ui/controls/Button";
import { Banner } from "@/ui/feedback/Banner";
import { SkeletonCards } from "@/ui/feedback/Skeleton";

const ICON_COLORS = {
  "signed-out": "primary",
  free: "primary",
  premium: "success",
  lapsed: "rising",
} as const;

export function PremiumCard(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { data: account, error, refetch } = useAccount();
  const access = useAccess();

  if (access === "unknown") {
    if (!error) return <SkeletonCards cardHeight={76} cardCount={1} />;
    const action = { label: t("common:actions.retry"), onPress: refetch };
    return (
      <Banner icon="alert-circle" tone="error" message={getErrorMessage(error)} action={action} />
    );
  }

  const canUpgrade = access === "free" || access === "lapsed";
  const date = account?.premiumUntil && formatDate(account.premiumUntil, "d\u00a0MMM\u00a0yyyy");
  return (
    <RowGroup>
      <View>
        <Row
          icon="ribbon"
          iconColor={ICON_COLORS[access]}
          title={t("premium.title")}
          subtitle={t(`premium.status.${access}`, { date })}
          onPress={canUpgrade ? undefined : openPaywall}
        />
        {canUpgrade && (
          <Button
            label={t(`premium.action.${access}`)}
            onPress={openPaywall}
            style={styles.button}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: 16, marginBottom: 16 } });
