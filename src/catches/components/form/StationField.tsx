import { useFormikContext } from "formik";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { CatchFormValues } from "@/catches/formValues";
import { useNearestStations } from "@/catches/hooks/useNearestStations";
import { useFormatters } from "@/i18n/useFormatters";
import { RowGroup } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { Section } from "@/ui/content/Section";
import { Touchable } from "@/ui/controls/Touchable";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const OPTION_COUNT = 3;
/** A station farther than this is offered, but not preselected. */
const MAX_DEFAULT_DISTANCE_METRES = 30_000;

type OptionProps = {
  title: string;
  subtitle?: string;
  distance?: string;
  isSelected: boolean;
  onPress(): void;
};

function StationOption({ distance, isSelected, onPress, ...labels }: OptionProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Row
        {...labels}
        leading={
          isSelected ? (
            <Icon name="checkmark-circle" size={24} color="primary" />
          ) : (
            <Icon name="ellipse-outline" size={24} color="textMuted" />
          )
        }
        accessory={
          <Text variant="secondary" color="textMuted">
            {distance}
          </Text>
        }
      />
    </Touchable>
  );
}

/** Offers the nearest stations, and the selected one wherever it is. */
export function StationField(): ReactNode {
  const { t } = useTranslation("catches");
  const { formatDistance } = useFormatters();
  const { values, setFieldValue, setValues } = useFormikContext<CatchFormValues>();
  const { position, stationCode, isStationChosen } = values;
  const stations = useNearestStations(position);
  const options = stations.filter(
    ({ station }, index) => index < OPTION_COUNT || station.code === stationCode,
  );
  const defaultCode =
    options.find(({ distanceMetres }) => distanceMetres <= MAX_DEFAULT_DISTANCE_METRES)?.station
      .code ?? null;

  useEffect(() => {
    if (!isStationChosen) void setFieldValue("stationCode", defaultCode, false);
  }, [defaultCode, isStationChosen, setFieldValue]);

  function chooseStation(code: string | null): void {
    void setValues({ ...values, stationCode: code, isStationChosen: true });
  }

  return (
    <Section title={t("station.title")}>
      {options.length > 0 && (
        <RowGroup>
          {options.map(({ station, distanceMetres }) => (
            <StationOption
              key={station.code}
              title={station.river}
              subtitle={station.name}
              distance={formatDistance(distanceMetres)}
              isSelected={station.code === stationCode}
              onPress={() => chooseStation(station.code)}
            />
          ))}
          <StationOption
            title={t("station.none")}
            isSelected={stationCode === null}
            onPress={() => chooseStation(null)}
          />
        </RowGroup>
      )}
      {options.length > 0 ? (
        <Note>{t("station.hint")}</Note>
      ) : (
        <Note>{t(position ? "station.unavailable" : "station.needsPosition")}</Note>
      )}
    </Section>
  );
}
