import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type RefreshControlProps, StyleSheet } from "react-native";

import type { LatestReadings } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import { useCurrentFix } from "@/location/useCurrentFix";
import { useLocationPermission } from "@/location/useLocationPermission";
import { StationRow } from "@/stations/components/StationRow";
import { type StationListItem, useStationListItems } from "@/stations/hooks/useStationListItems";
import { clearFilters, useStationFilters } from "@/stations/stationFilters";
import { ListCell } from "@/ui/content/ListCell";
import { Banner } from "@/ui/feedback/Banner";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { SCREEN_PADDING } from "@/ui/theme";

type Props = {
  stations: Station[];
  readings: LatestReadings;
  refreshControl: ReactElement<RefreshControlProps>;
};

export function StationList({ stations, readings, refreshControl }: Props): ReactNode {
  const { t } = useTranslation(["stations", "common"]);
  const { query, departmentCode, isNearMe } = useStationFilters();
  const isSortedByDistance = useLocationPermission().status === "granted" && isNearMe;
  const fix = useCurrentFix(isSortedByDistance);
  const items = useStationListItems(
    stations,
    readings,
    isSortedByDistance ? (fix.data ?? null) : null,
  );
  const listRef = useRef<FlashListRef<StationListItem>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, departmentCode, isSortedByDistance]);

  if (items.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t("noResult.title")}
        message={t("noResult.message")}
        action={{ label: t("noResult.action"), onPress: clearFilters }}
      />
    );
  }
  return (
    <>
      {isSortedByDistance && fix.isLoading && (
        <Banner icon="navigate-outline" message={t("locating")} />
      )}
      {isSortedByDistance && fix.data === null && (
        <Banner
          icon="navigate-outline"
          message={t("positionNotFound")}
          action={{ label: t("common:actions.retry"), onPress: fix.refetch }}
        />
      )}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ station }) => station.code}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
            <StationRow {...item} />
          </ListCell>
        )}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SCREEN_PADDING } });
