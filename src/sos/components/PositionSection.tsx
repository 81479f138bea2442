import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Fix } from "@/location/fix";
import { LocationNotice } from "@/location/LocationNotice";
import { useLocationPermission } from "@/location/useLocationPermission";
import { PositionCard } from "@/sos/components/PositionCard";
import { Card } from "@/ui/content/Card";
import { Banner } from "@/ui/feedback/Banner";
import { SkeletonBlock } from "@/ui/feedback/Skeleton";
import { Text } from "@/ui/Text";

/** `fix` is undefined while locating, and null if the phone could not find the position. */
export function PositionSection({ fix }: { fix: Fix | null | undefined }): ReactNode {
  const { t } = useTranslation("sos");
  const { status } = useLocationPermission();

  if (status === "denied" || status === "undetermined") {
    return <LocationNotice message={t("position.permission")} />;
  }
  if (fix === null) {
    return <Banner icon="location-outline" tone="warning" message={t("position.notFound")} />;
  }
  if (fix === undefined) {
    return (
      <Card accessible role="progressbar">
        <Text variant="secondary" color="textMuted">
          {t("position.locating")}
        </Text>
        <SkeletonBlock width="75%" height={36} />
      </Card>
    );
  }
  return <PositionCard fix={fix} />;
}
