import { FlashList } from "@shopify/flash-list";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AlertBanners } from "@/alerts/components/AlertBanners";
import { AlertsGate } from "@/alerts/components/AlertsGate";
import { EventListFooter } from "@/alerts/components/EventListFooter";
import { EventRow } from "@/alerts/components/EventRow";
import { RuleRow } from "@/alerts/components/RuleRow";
import { useAlertEvents } from "@/alerts/hooks/useAlertEvents";
import { useAlertRules } from "@/alerts/hooks/useAlertRules";
import type { Station } from "@/domain/stations/station";
import { useFavourites } from "@/favourites/hooks/useFavourites";
import { useLatestReadings } from "@/stations/hooks/useStations";
import { RowGroup } from "@/ui/content/Card";
import { ListCell } from "@/ui/content/ListCell";
import { Section } from "@/ui/content/Section";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";
import { useRefreshControl } from "@/ui/hooks/useRefreshControl";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";
import { CARD_GAP, SCREEN_PADDING } from "@/ui/theme";

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation("alerts");
  return (
    <AlertsGate title={t("title")}>
      <AlertsContent />
    </AlertsGate>
  );
}

function AlertsContent(): ReactNode {
  const { t } = useTranslation("alerts");
  const { data: favourites, error, refetch } = useFavourites();

  if (!favourites) {
    return (
      <ScrollScreen title={t("title")}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonCards cardHeight={120} />
        )}
      </ScrollScreen>
    );
  }
  if (favourites.length === 0) {
    return (
      <ScrollScreen title={t("title")}>
        <EmptyState
          icon="notifications-outline"
          title={t("overview.emptyTitle")}
          message={t("overview.emptyMessage")}
          action={{ label: t("overview.emptyAction"), onPress: () => router.dismissTo("/") }}
        />
      </ScrollScreen>
    );
  }
  return <AlertOverview stations={favourites.map(({ station }) => station)} />;
}

function AlertOverview({ stations }: { stations: Station[] }): ReactNode {
  const { t } = useTranslation("alerts");
  const insets = useSafeAreaInsets();
  const events = useAlertEvents();
  const refreshControl = useRefreshControl(
    events.refetch,
    useAlertRules().refetch,
    useLatestReadings().refetch,
  );

  function loadNextPage(): void {
    if (events.hasNextPage && !events.isFetching) void events.fetchNextPage();
  }

  const header = (
    <View style={styles.header}>
      <AlertBanners />
      <Section title={t("overview.rules")}>
        <RowGroup>
          {stations.map((station) => (
            <RuleRow key={station.code} station={station} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t("overview.events")} />
    </View>
  );
  return (
    <>
      <Stack.Screen options={{ title: t("title") }} />
      <FlashList
        data={events.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={item === events.data?.at(-1)}>
            <EventRow event={item} />
          </ListCell>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<EventListFooter events={events} />}
        ListFooterComponentStyle={events.data?.length ? styles.footer : undefined}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: insets.bottom + SCREEN_PADDING,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingTop: 4, paddingBottom: 8 },
  footer: { paddingTop: CARD_GAP },
});
