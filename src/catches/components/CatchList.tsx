import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { getYear } from "date-fns/getYear";
import { upperFirst } from "es-toolkit";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CatchCard } from "@/catches/components/CatchCard";
import { CatchRow } from "@/catches/components/CatchRow";
import { TotalTiles } from "@/catches/components/TotalTiles";
import { buildListItems, type CatchListItem } from "@/catches/listItems";
import type { CatchItem } from "@/catches/localCatch";
import { useFormatters } from "@/i18n/useFormatters";
import { CorruptEntriesBanner } from "@/outbox/components/CorruptEntriesBanner";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { ListCell } from "@/ui/content/ListCell";
import { Section } from "@/ui/content/Section";
import { ErrorBanner, OfflineBanner } from "@/ui/feedback/Banner";
import { useClockSelector } from "@/ui/hooks/useNow";
import { useRefreshControl } from "@/ui/hooks/useRefreshControl";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

type Props = {
  catches: CatchItem[];
  /** Set if the log has never loaded, so that `catches` holds only queued ones. */
  loadError: Error | null;
  refetch(): Promise<{ error: unknown }>;
};

export function CatchList({ catches, loadError, refetch }: Props): ReactNode {
  const { t } = useTranslation("catches");
  const { formatDate } = useFormatters();
  const year = useClockSelector(getYear);
  const refreshControl = useRefreshControl(refetch);
  const items = useMemo(() => buildListItems(catches), [catches]);
  const listRef = useRef<FlashListRef<CatchListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item, index }: ListRenderItemInfo<CatchListItem>): ReactElement {
    if (item.type === "card") return <CatchCard record={item.record} />;
    if (item.type === "month") {
      const pattern = getYear(item.time) === year ? "LLLL" : "LLLL yyyy";
      return (
        <View style={styles.month}>
          <Section title={upperFirst(formatDate(item.time, pattern))} />
        </View>
      );
    }
    const previousType = items[index - 1]?.type;
    return (
      <View style={previousType === "card" && styles.afterCard}>
        <ListCell isFirst={previousType !== "row"} isLast={items[index + 1]?.type !== "row"}>
          <CatchRow record={item.record} />
        </ListCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {loadError ? <ErrorBanner error={loadError} /> : <OfflineBanner />}
          <LapsedBanner message={t("lapsed")} />
          <CorruptEntriesBanner />
          <TotalTiles catches={catches} year={year} />
        </View>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_PADDING },
  header: { gap: CARD_GAP },
  month: { paddingTop: CARD_GAP, paddingBottom: 8 },
  afterCard: { paddingTop: CARD_GAP },
});
