import { selectionAsync } from "expo-haptics";
import { router, useScrollToTop } from "expo-router";
import { cloneElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type FlatList, StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import type { Favourite } from "@/domain/favourites/favourite";
import { FavouriteCard } from "@/favourites/components/FavouriteCard";
import { FavouriteListFooter } from "@/favourites/components/FavouriteListFooter";
import { LONG_PRESS_MS, ReorderableItem } from "@/favourites/components/ReorderableItem";
import { getStationCode } from "@/favourites/edits";
import { useEditFavourites } from "@/favourites/hooks/useEditFavourites";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useAccess } from "@/premium/hooks/useAccess";
import { useRefreshControl } from "@/ui/hooks/useRefreshControl";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

/** Keeps a dragged card opaque, so that its text does not mix with the card below. */
const DRAG_ANIMATIONS = { opacity: 1 };

type Props = {
  favourites: Favourite[];
  renderAlertStatus(favourite: Favourite): ReactNode;
  onRefresh(): Promise<{ error: unknown }>;
};

export function FavouriteList({ favourites, renderAlertStatus, onRefresh }: Props): ReactNode {
  const { t } = useTranslation("favourites");
  const isLapsed = useAccess() === "lapsed";
  const editFavourites = useEditFavourites();
  const refreshControl = useRefreshControl(onRefresh);
  const [isDragging, setIsDragging] = useState(false);
  // Starting just after the long press leaves scrolling and pull-to-refresh to the list.
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS + 20));
  const listRef = useRef<FlatList<Favourite>>(null);
  useScrollToTop(listRef);

  function moveFavourite(sourceIndex: number, targetIndex: number): void {
    const stationCodes = reorderItems(favourites, sourceIndex, targetIndex).map(getStationCode);
    editFavourites({ type: "reorder", stationCodes });
    void selectionAsync();
    AccessibilityInfo.announceForAccessibility(
      t("moved", { position: targetIndex + 1, total: favourites.length }),
    );
  }

  function handleDragStart(): void {
    "worklet";
    scheduleOnRN(setIsDragging, true);
  }

  function handleDragEnd(): void {
    "worklet";
    scheduleOnRN(setIsDragging, false);
  }

  return (
    <View style={styles.list}>
      <ReorderableList
        ref={listRef}
        data={favourites}
        keyExtractor={getStationCode}
        renderItem={({ item, index }) => (
          <ReorderableItem
            index={index}
            itemCount={favourites.length}
            onPress={() => router.navigate(`/station/${item.station.code}`)}
            onMove={(targetIndex) => moveFavourite(index, targetIndex)}
          >
            <FavouriteCard favourite={item} alertStatus={renderAlertStatus(item)} />
          </ReorderableItem>
        )}
        ListHeaderComponent={isLapsed ? <LapsedBanner message={t("lapsed")} /> : null}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={<FavouriteListFooter favouriteCount={favourites.length} />}
        shouldUpdateActiveItem
        cellAnimations={DRAG_ANIMATIONS}
        panGesture={panGesture}
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
        onReorder={({ from, to }) => moveFavourite(from, to)}
        // On Android, dragging a card down would also pull the refresh control.
        refreshControl={cloneElement(refreshControl, { enabled: !isDragging })}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen, so that it does not clip a card that grows while dragged.
  list: { flex: 1, marginHorizontal: -SCREEN_PADDING },
  // The bottom padding clears the floating SOS button.
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 96 },
  header: { marginBottom: CARD_GAP },
});
