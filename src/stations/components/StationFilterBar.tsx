import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DEPARTMENT_NAMES } from "@/domain/geo/departments";
import { useLocationPermission } from "@/location/useLocationPermission";
import { useServices } from "@/services/AppServices";
import {
  setDepartmentCode,
  setIsNearMe,
  setQuery,
  useStationFilters,
} from "@/stations/stationFilters";
import { Chip } from "@/ui/controls/Chip";
import { Touchable } from "@/ui/controls/Touchable";
import { SearchField } from "@/ui/forms/SearchField";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { MIN_TOUCH_SIZE } from "@/ui/theme";

export function StationFilterBar(): ReactNode {
  const { t } = useTranslation("stations");
  const { query, departmentCode, isNearMe } = useStationFilters();
  const { status } = useLocationPermission();

  useEffect(() => () => setQuery(""), []);

  return (
    <>
      <SearchField placeholder={t("searchPlaceholder")} value={query} onChange={setQuery} />
      <View style={styles.chips}>
        {status === "granted" && (
          <Chip
            icon="navigate"
            label={t("nearMe")}
            isSelected={isNearMe}
            onPress={() => setIsNearMe(!isNearMe)}
          />
        )}
        {departmentCode === null ? (
          <Chip
            label={t("department")}
            trailingIcon="chevron-down"
            onPress={() => router.navigate("/departments")}
          />
        ) : (
          <Chip
            isSelected
            label={`${departmentCode} · ${DEPARTMENT_NAMES[departmentCode]}`}
            trailingIcon="close"
            onPress={() => setDepartmentCode(null)}
          />
        )}
        {status !== undefined && status !== "granted" && <EnableLocationLink />}
      </View>
    </>
  );
}

function EnableLocationLink(): ReactNode {
  const { t } = useTranslation(["stations", "common"]);
  const { dialogs } = useServices();
  const { status, requestPermission } = useLocationPermission();

  function confirmOpenSettings(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t("locationDenied.title"),
      message: t("locationDenied.message"),
      confirmLabel: t("common:actions.openSettings"),
      cancelLabel: t("common:actions.cancel"),
    });
  }

  async function enableLocation(): Promise<void> {
    if (status === "denied" && !(await confirmOpenSettings())) return;
    if ((await requestPermission()) === "granted") setIsNearMe(true);
  }

  return (
    <Touchable onPress={enableLocation} style={styles.link}>
      <Icon name="navigate-outline" size={16} color="primary" />
      <Text variant="secondaryStrong" color="primary">
        {t("enableLocation")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 8,
  },
});
