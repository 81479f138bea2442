import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Plan } from "@/services/billing/Billing";
import { Touchable } from "@/ui/controls/Touchable";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { CONTROL_RADIUS, defineThemedStyles } from "@/ui/theme";

type Props = {
  plans: Plan[];
  selectedPlanId: string;
  isDisabled: boolean;
  onSelect(planId: string): void;
};

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }: Props): ReactNode {
  const { t } = useTranslation("premium");
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t("plansLabel")} style={styles.plans}>
      {plans.map(({ id, period, priceLabel }) => {
        const isSelected = id === selectedPlanId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <View style={styles.heading}>
              <Text variant="secondary" color="textMuted">
                {t(`plans.${period}.name`)}
              </Text>
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                color={isSelected ? "primary" : "textMuted"}
                size={20}
              />
            </View>
            <Text variant="cardTitle" style={styles.price}>
              {priceLabel}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`plans.${period}.unit`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  plans: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  plan: {
    flexGrow: 1,
    minWidth: "40%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  selected: { borderColor: colors.primary },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  price: { fontWeight: "700" },
}));
