import { endOfDay } from "date-fns/endOfDay";
import { useField } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/AppServices";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Section } from "@/ui/content/Section";
import { Banner } from "@/ui/feedback/Banner";
import { useClockSelector } from "@/ui/hooks/useNow";

export function TimeField(): ReactNode {
  const { t } = useTranslation("catches");
  const { DateTimePicker } = useServices();
  const [{ value }, { error }, { setValue }] = useField<number>("caughtAt");
  const maxTime = useClockSelector((now) => endOfDay(now).getTime());
  const pickerProps = {
    value: new Date(value),
    onChange: (date: Date) => setValue(date.getTime()),
  };

  return (
    <Section title={t("form.caughtAt")}>
      <RowGroup>
        <Row
          title={t("form.date")}
          accessory={
            <DateTimePicker
              mode="date"
              label={t("form.date")}
              maximumDate={new Date(maxTime)}
              {...pickerProps}
            />
          }
        />
        <Row
          title={t("form.time")}
          accessory={<DateTimePicker mode="time" label={t("form.time")} {...pickerProps} />}
        />
      </RowGroup>
      {error && <Banner icon="alert-circle" tone="error" message={t("form.timeError")} />}
    </Section>
  );
}
