import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StepperField } from "@/alerts/components/StepperField";
import { type AlertFormValues, suggestLevel } from "@/alerts/formValues";
import { LEVEL_SCALES, THRESHOLD_SCALE } from "@/alerts/valueScale";
import { formatSettingValue } from "@/domain/alerts/conditionValue";
import { ALERT_DIRECTIONS, getWatchedQuantity } from "@/domain/alerts/rule";
import { QUANTITIES, type Quantity } from "@/domain/readings/reading";
import { useLanguage } from "@/i18n/language";
import { useLatestReading } from "@/stations/hooks/useStations";
import { Card } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Section } from "@/ui/content/Section";
import { SegmentedControl } from "@/ui/controls/SegmentedControl";

const ALERT_KINDS = ["change", "level"] as const;

export function ConditionFields({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation("alerts", { keyPrefix: "form" });
  const language = useLanguage();
  const { values, initialValues, setFieldValue, setValues } = useFormikContext<AlertFormValues>();
  const reading = useLatestReading(values.stationCode);
  const isHeightOnly = !reading.flow && initialValues.quantity === "height";
  const canChooseQuantity = values.kind === "level" && reading.height && !isHeightOnly;

  function changeQuantity(quantity: Quantity): void {
    if (quantity === values.quantity) return;
    const levelValue = formatSettingValue(suggestLevel(reading, quantity), quantity, language);
    void setValues({ ...values, quantity, levelValue });
  }

  return (
    <>
      {isHeightOnly ? (
        <Note>{t("heightOnly")}</Note>
      ) : (
        <SegmentedControl
          label={t("kindLabel")}
          options={ALERT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={values.kind}
          onChange={(kind) => setFieldValue("kind", kind)}
          isDisabled={isDisabled}
        />
      )}
      <Section title={t(`heading.${getWatchedQuantity(values)}`)}>
        <Card>
          {canChooseQuantity && (
            <SegmentedControl
              label={t("quantityLabel")}
              options={QUANTITIES.map((value) => ({ value, label: t(`quantity.${value}`) }))}
              value={values.quantity}
              onChange={changeQuantity}
              isDisabled={isDisabled}
            />
          )}
          <SegmentedControl
            label={t("directionLabel")}
            options={ALERT_DIRECTIONS.map((value) => ({ value, label: t(`direction.${value}`) }))}
            value={values.direction}
            onChange={(direction) => setFieldValue("direction", direction)}
            isDisabled={isDisabled}
          />
          {values.kind === "change" ? (
            <StepperField
              name="thresholdM3s"
              label={t("thresholdLabel")}
              prefix={t("changePrefix")}
              scale={THRESHOLD_SCALE}
              isDisabled={isDisabled}
            />
          ) : (
            <StepperField
              name="levelValue"
              label={t("levelLabel")}
              prefix={t(`levelPrefix.${values.direction}`)}
              scale={LEVEL_SCALES[values.quantity]}
              isDisabled={isDisabled}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
