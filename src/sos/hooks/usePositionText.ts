import { useTranslation } from "react-i18next";

import type { DistressPosition } from "@/domain/sos/distressAlert";
import { useFormatters } from "@/i18n/useFormatters";

/** Five decimals of a degree are about 1 m. */
export const COORDINATE_DECIMAL_COUNT = 5;

type PositionText = {
  /** "46.04812° N, 5.33905° E". */
  coordinates: string;
  /** "Within 8 m", or null if the accuracy is unknown. */
  accuracy: string | null;
};

export function usePositionText({ lat, lon, accuracyMetres }: DistressPosition): PositionText {
  const { t } = useTranslation(["sos", "common"]);
  const { formatDecimal, formatDistance } = useFormatters();

  function formatDegrees(degrees: number, hemisphere: "N" | "S" | "E" | "W"): string {
    const digits = formatDecimal(Math.abs(degrees), COORDINATE_DECIMAL_COUNT);
    return `${digits}°\u00a0${t(`common:compass.${hemisphere}`)}`;
  }

  const latitude = formatDegrees(lat, lat < 0 ? "S" : "N");
  const longitude = formatDegrees(lon, lon < 0 ? "W" : "E");
  return {
    coordinates: `${latitude}, ${longitude}`,
    accuracy:
      accuracyMetres === null
        ? null
        : t("position.accuracy", { distance: formatDistance(accuracyMetres) }),
  };
}
