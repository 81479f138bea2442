import { noop } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CheckoutOutcome } from "@/premium/checkout";
import { PaywallLinks } from "@/premium/components/PaywallLinks";
import { PlanOffer } from "@/premium/components/PlanOffer";
import { useAccess } from "@/premium/hooks/useAccess";
import { type Checkout, useCheckout } from "@/premium/hooks/useCheckout";
import { Button } from "@/ui/controls/Button";
import { Banner, ErrorBanner } from "@/ui/feedback/Banner";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { closeScreen } from "@/ui/layout/closeScreen";
import { CARD_GAP, defineThemedStyles, SCREEN_PADDING } from "@/ui/theme";

const OUTCOME_BANNERS = {
  activated: { icon: "checkmark-circle", tone: "success" },
  cancelled: { icon: "close-circle-outline", tone: "neutral" },
  refused: { icon: "card-outline", tone: "error" },
  pending: { icon: "time-outline", tone: "neutral" },
  unconfirmed: { icon: "time-outline", tone: "warning" },
  expired: { icon: "information-circle-outline", tone: "neutral" },
  "nothing-to-restore": { icon: "information-circle-outline", tone: "neutral" },
} as const;

export function CheckoutPanel(): ReactNode {
  const styles = useStyles();
  const checkout = useCheckout();
  return (
    <View style={styles.panel}>
      <View style={styles.content}>
        <CheckoutContent checkout={checkout} />
      </View>
      <PaywallLinks checkout={checkout} />
    </View>
  );
}

function CheckoutContent({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation("premium");
  const { error, outcome, pendingRequest, startCheckout } = checkout;

  if (useAccess() === "premium") {
    return (
      <>
        <Banner {...OUTCOME_BANNERS.activated} message={t("active")} />
        <Button label={t("continue")} onPress={closeScreen} />
      </>
    );
  }
  if (pendingRequest?.type === "activate") {
    return <Button isLoading label={t("activate")} onPress={noop} />;
  }
  // The user has paid, so the plans are not offered again.
  if (outcome?.status === "unconfirmed") {
    return (
      <>
        <OutcomeBanner status={outcome.status} />
        <Button
          label={t("activate")}
          onPress={() => startCheckout({ type: "activate", receipt: outcome.receipt })}
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={error} />
      {outcome && <OutcomeBanner status={outcome.status} />}
      <PlanOffer checkout={checkout} />
    </>
  );
}

function OutcomeBanner({ status }: Pick<CheckoutOutcome, "status">): ReactNode {
  const { t } = useTranslation("premium");
  const message = t(`outcomes.${status}`);
  useAnnouncement(message);
  return <Banner {...OUTCOME_BANNERS[status]} message={message} />;
}

const useStyles = defineThemedStyles((colors) => ({
  panel: {
    paddingTop: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  content: { gap: CARD_GAP },
}));
