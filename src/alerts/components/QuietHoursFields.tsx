import { format } from "date-fns/format";
import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AlertFormValues } from "@/alerts/formValues";
import { useServices } from "@/services/AppServices";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Toggle } from "@/ui/controls/Toggle";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Text } from "@/ui/Text";

const DEFAULT_QUIET_HOURS = { quietStart: "22:00", quietEnd: "06:00" };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

/** The picker takes a whole date. This day has no clock change, so each time of day exists. */
const PICKER_DAY = "2026-01-15";

export function QuietHoursFields({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation("alerts", { keyPrefix: "quietHours" });
  const { values, errors, setValues } = useFormikContext<AlertFormValues>();
  const { quietStart: start, quietEnd: end } = values;
  const hasQuietHours = start !== null && end !== null;
  const error = errors.quietEnd ? t("error") : undefined;
  useAnnouncement(error);

  function toggleQuietHours(isOn: boolean): void {
    void setValues({ ...values, ...(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS) });
  }

  return (
    <RowGroup>
      <Row
        title={t("title")}
        subtitle={hasQuietHours ? t("range", { start, end }) : t("off")}
        accessory={
          <Toggle
            label={t("title")}
            value={hasQuietHours}
            onChange={toggleQuietHours}
            isDisabled={isDisabled}
          />
        }
      />
      {hasQuietHours && !isDisabled && (
        <View style={styles.fields}>
          <TimeField name="quietStart" label={t("start")} timeOfDay={start} />
          <TimeField name="quietEnd" label={t("end")} timeOfDay={end} />
        </View>
      )}
      {error !== undefined && (
        <Text variant="secondary" color="error" style={styles.error}>
          {error}
        </Text>
      )}
    </RowGroup>
  );
}

type TimeFieldProps = { name: "quietStart" | "quietEnd"; label: string; timeOfDay: string };

function TimeField({ name, label, timeOfDay }: TimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { setFieldValue } = useFormikContext<AlertFormValues>();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondary" color="textMuted">
        {label}
      </Text>
      <DateTimePicker
        mode="time"
        label={label}
        value={new Date(`${PICKER_DAY}T${timeOfDay}:00`)}
        onChange={(date) => setFieldValue(name, format(date, "HH:mm"))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  field: { flexGrow: 1, alignItems: "center", gap: 4 },
  error: { paddingHorizontal: 16, paddingVertical: 12 },
});
