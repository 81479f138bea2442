import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isPositionApproximate } from "@/domain/geo/accuracy";
import { useFormatters } from "@/i18n/useFormatters";
import { type Fix, isFixStale } from "@/location/fix";
import { LocationNotice } from "@/location/LocationNotice";
import { useLocationPermission } from "@/location/useLocationPermission";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useAccess } from "@/premium/hooks/useAccess";
import { Banner } from "@/ui/feedback/Banner";
import { useIsOnline } from "@/ui/hooks/useIsOnline";
import { useNow } from "@/ui/hooks/useNow";
import { CONTROL_RADIUS, defineThemedStyles, FLOATING_SHADOW } from "@/ui/theme";

type MapNoticeProps = { fix: Fix | null | undefined; areNearbyUsersUnavailable: boolean };

/** Shows only the most important notice, because several would cover the map. */
export function MapNotice({ fix, areNearbyUsersUnavailable }: MapNoticeProps): ReactNode {
  const { t } = useTranslation(["map", "common"]);
  const { formatAge } = useFormatters();
  const styles = useStyles();
  const now = useNow();
  const access = useAccess();
  const isOnline = useIsOnline();
  const { status } = useLocationPermission();

  function renderNotice(): ReactNode {
    if (access === "lapsed") return <LapsedBanner message={t("notices.lapsed")} />;
    if (status && status !== "granted") {
      return <LocationNotice message={t("notices.locationNeeded")} />;
    }
    if (fix === null) {
      return <Banner icon="locate-outline" tone="warning" message={t("notices.noFix")} />;
    }
    if (fix && isPositionApproximate(fix)) {
      return (
        <Banner
          icon="locate-outline"
          tone="warning"
          message={t("notices.approximate")}
          action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
        />
      );
    }
    if (fix && isFixStale(fix, now)) {
      const message = t("notices.staleFix", { age: formatAge(fix.time, now) });
      return <Banner icon="locate-outline" tone="warning" message={message} />;
    }
    if (!isOnline) return <Banner icon="cloud-offline-outline" message={t("notices.offline")} />;
    if (areNearbyUsersUnavailable) {
      return (
        <Banner icon="people-outline" tone="warning" message={t("notices.nearbyUnavailable")} />
      );
    }
    return null;
  }

  const notice = renderNotice();
  return notice && <View style={styles.panel}>{notice}</View>;
}

const useStyles = defineThemedStyles((colors) => ({
  panel: {
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
}));
