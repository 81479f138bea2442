import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PlanPicker } from "@/premium/components/PlanPicker";
import type { Checkout } from "@/premium/hooks/useCheckout";
import { useServices } from "@/services/AppServices";
import { Button } from "@/ui/controls/Button";
import { Banner } from "@/ui/feedback/Banner";
import { Skeleton, SkeletonBlock } from "@/ui/feedback/Skeleton";
import { useIsOnline } from "@/ui/hooks/useIsOnline";
import { Text } from "@/ui/Text";

/** The store's plans, the button that buys the selected one, and its renewal terms. */
export function PlanOffer({
  checkout: { pendingRequest, startCheckout },
}: {
  checkout: Checkout;
}): ReactNode {
  const { t } = useTranslation(["premium", "common"]);
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const {
    data: plans = [],
    isFetching,
    refetch,
  } = useQuery({ queryKey: ["plans"], queryFn: () => billing.getPlans() });
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  if (!plan && isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock width="100%" height={88} />
        <SkeletonBlock width="100%" height={52} />
        <SkeletonBlock width="100%" height={18} />
      </Skeleton>
    );
  }
  if (!plan) {
    return (
      <>
        <Banner
          icon={isOnline ? "storefront-outline" : "cloud-offline-outline"}
          message={t(isOnline ? "unavailable" : "offline")}
        />
        <Button variant="secondary" label={t("common:actions.retry")} onPress={refetch} />
      </>
    );
  }
  return (
    <>
      <PlanPicker
        plans={plans}
        selectedPlanId={plan.id}
        isDisabled={pendingRequest !== undefined}
        onSelect={setSelectedPlanId}
      />
      <Button
        label={t("subscribe")}
        isLoading={pendingRequest?.type === "purchase"}
        isDisabled={pendingRequest?.type === "restore"}
        onPress={() => startCheckout({ type: "purchase", planId: plan.id })}
      />
      <Text variant="caption" color="textMuted" style={styles.renewal}>
        {t(`plans.${plan.period}.renewal`, { price: plan.priceLabel })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ renewal: { textAlign: "center" } });
