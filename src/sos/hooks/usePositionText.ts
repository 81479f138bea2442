import { useTranslation } from "react-i18next";

import type { MeasuredPosition } from "@/domain/geo/accuracy";
import { useFormatters } from "@/i18n/useFormatters";

type PositionText = {
  /** "46.04812° N, 5.33905° E". */
  coordinates: string;
  /** "Within 8 m", or null if the accuracy is unknown. */
  accuracy: string | null;
};

export function usePositionText(position: MeasuredPosition): PositionText {
  const { t } = useTranslation("sos");
  const { formatCoordinates, formatDistance } = useFormatters();
  const { accuracyMetres } = position;
  return {
    coordinates: formatCoordinates(position),
    accuracy:
      accuracyMetres === null
        ? null
        : t("position.accuracy", { distance: formatDistance(accuracyMetres) }),
  };
}
