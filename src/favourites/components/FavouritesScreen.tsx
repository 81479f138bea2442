import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openSignInAndReturn } from "@/account/openSignIn";
import { useUserId } from "@/account/session";
import type { Favourite } from "@/domain/favourites/favourite";
import { FavouriteList } from "@/favourites/components/FavouriteList";
import { useFavourites } from "@/favourites/hooks/useFavourites";
import { OfflineBanner } from "@/ui/feedback/Banner";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SkeletonCards } from "@/ui/feedback/Skeleton";
import { TabScreen } from "@/ui/layout/TabScreen";
import { SCREEN_PADDING } from "@/ui/theme";

type ContentProps = { renderAlertStatus(favourite: Favourite): ReactNode };

type Props = ContentProps & {
  headerAction: ReactNode;
  /** Shown over every state of the tab. */
  floatingAction: ReactNode;
};

export function FavouritesScreen({
  headerAction,
  floatingAction,
  renderAlertStatus,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.favourites")} actions={headerAction}>
      <FavouritesContent renderAlertStatus={renderAlertStatus} />
      <View style={styles.floatingAction}>{floatingAction}</View>
    </TabScreen>
  );
}

function FavouritesContent({ renderAlertStatus }: ContentProps): ReactNode {
  const { t } = useTranslation(["favourites", "common"]);
  const userId = useUserId();
  const { data: favourites, error, refetch } = useFavourites();

  if (userId === null) {
    return (
      <EmptyState
        icon="star"
        title={t("signedOut.title")}
        message={t("signedOut.message")}
        action={{ label: t("common:actions.signIn"), onPress: openSignInAndReturn }}
      />
    );
  }
  if (!favourites) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonCards cardHeight={176} />
    );
  }
  if (favourites.length === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ label: t("empty.action"), onPress: () => router.navigate("/") }}
      />
    );
  }
  return (
    <>
      <OfflineBanner hasRefreshFailed={error !== null} />
      <FavouriteList
        favourites={favourites}
        renderAlertStatus={renderAlertStatus}
        onRefresh={refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  floatingAction: { position: "absolute", right: SCREEN_PADDING, bottom: SCREEN_PADDING },
});
