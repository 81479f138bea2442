import { useFormikContext } from "formik";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";

import { CatchMap } from "@/catches/components/CatchMap";
import { PositionPicker } from "@/catches/components/form/PositionPicker";
import type { CatchFormValues } from "@/catches/formValues";
import { isPositionApproximate } from "@/domain/geo/accuracy";
import type { Position } from "@/domain/geo/position";
import { useFormatters } from "@/i18n/useFormatters";
import { LocationNotice } from "@/location/LocationNotice";
import { useCurrentFix } from "@/location/useCurrentFix";
import { Section } from "@/ui/content/Section";
import { Button } from "@/ui/controls/Button";
import { Banner } from "@/ui/feedback/Banner";

/** Starts at the phone's position, measured once. The user can place the pin instead. */
export function PositionField(): ReactNode {
  const { t } = useTranslation(["catches", "common"]);
  const { formatDistance } = useFormatters();
  const { values, submitCount, setFieldValue, setValues } = useFormikContext<CatchFormValues>();
  const { position, isPositionChosen } = values;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: fix, isFetching, refetch } = useCurrentFix(position === null);
  const poorAccuracyMetres =
    !isPositionChosen && fix && isPositionApproximate(fix) ? fix.accuracyMetres : null;

  useEffect(() => {
    if (fix && !position) void setFieldValue("position", { lat: fix.lat, lon: fix.lon });
  }, [fix, position, setFieldValue]);

  function choosePosition(chosenPosition: Position): void {
    void setValues({ ...values, position: chosenPosition, isPositionChosen: true });
    setIsPickerOpen(false);
  }

  return (
    <Section title={t("form.position")}>
      {position ? (
        <CatchMap position={position} />
      ) : (
        <>
          <LocationNotice message={t("position.denied")} />
          {isFetching && <Banner icon="navigate-outline" message={t("position.locating")} />}
          {!isFetching && fix === null && (
            <Banner
              icon="navigate-outline"
              message={t("position.notFound")}
              action={{ label: t("common:actions.retry"), onPress: refetch }}
            />
          )}
          {submitCount > 0 && (
            <Banner icon="alert-circle" tone="error" message={t("position.required")} />
          )}
        </>
      )}
      {poorAccuracyMetres !== null && (
        <Banner
          icon="navigate-outline"
          tone="warning"
          message={t("position.approximate", { distance: formatDistance(poorAccuracyMetres) })}
        />
      )}
      <Button
        variant="secondary"
        icon="location-outline"
        label={t(position ? "position.move" : "position.place")}
        onPress={() => setIsPickerOpen(true)}
      />
      <Modal
        visible={isPickerOpen}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => setIsPickerOpen(false)}
      >
        <PositionPicker
          initialPosition={position}
          onChoose={choosePosition}
          onClose={() => setIsPickerOpen(false)}
        />
      </Modal>
    </Section>
  );
}
