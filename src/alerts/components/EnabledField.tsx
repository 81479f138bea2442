import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AlertFormValues } from "@/alerts/formValues";
import { getWatchedQuantity } from "@/domain/alerts/rule";
import { isReadingStale } from "@/domain/readings/reading";
import { formatStationLabel, type Station } from "@/domain/stations/station";
import { useFormatters } from "@/i18n/useFormatters";
import { useLatestReading } from "@/stations/hooks/useStations";
import { RowGroup } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { Toggle } from "@/ui/controls/Toggle";
import { useNow } from "@/ui/hooks/useNow";

type Props = { station: Station; isDisabled: boolean };

/** The station, its latest value and the rule's switch. */
export function EnabledField({ station, isDisabled }: Props): ReactNode {
  const { t } = useTranslation("alerts");
  const { formatAge, formatValueWithUnit } = useFormatters();
  const { values, setFieldValue } = useFormikContext<AlertFormValues>();
  const now = useNow();
  const quantity = getWatchedQuantity(values);
  const point = useLatestReading(station.code)[quantity];
  const isStale = !point || isReadingStale(point.time, now);
  const stationLabel = formatStationLabel(station);

  function describeReading(): string {
    if (!point) return t("form.noValue");
    const value = formatValueWithUnit(point.value, quantity);
    return isStale
      ? t("form.staleValue", { value, age: formatAge(point.time, now) })
      : t("form.currentValue", { value });
  }

  return (
    <>
      <RowGroup>
        <Row
          title={stationLabel}
          subtitle={describeReading()}
          accessory={
            <Toggle
              label={t("switchLabel", { station: stationLabel })}
              value={values.enabled && !isDisabled}
              onChange={(enabled) => setFieldValue("enabled", enabled)}
              isDisabled={isDisabled}
            />
          }
        />
      </RowGroup>
      {isStale && <Note icon="hourglass-outline">{t("form.staleNote")}</Note>}
    </>
  );
}
