import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";

import { formatDecimal, formatValue, formatValueWithUnit } from "@/domain/format/numbers";
import { getCompassPoint, getDistanceMetres, type Position } from "@/domain/geo/position";
import type { Language } from "@/domain/language";
import type { Quantity } from "@/domain/readings/reading";
import { i18n } from "@/i18n/i18n";

/** Times are epoch milliseconds, shown in the phone's time zone. */
export type Formatters = {
  formatDecimal(value: number, decimalCount: number): string;
  formatValue(value: number, quantity: Quantity): string;
  formatValueWithUnit(value: number, quantity: Quantity): string;
  /** "850 m", "2.9 km", "48 km". */
  formatDistance(metres: number): string;
  /** "2.9 km SE". */
  formatDirection(origin: Position, destination: Position): string;
  /** "46.04812° N, 5.33905° E". Five decimals of a degree are about 1 m. */
  formatCoordinates(position: Position): string;
  /** `pattern` is a date-fns pattern. */
  formatDate(time: number, pattern: string): string;
  /** "09:29". */
  formatTime(time: number): string;
  /** "today", "yesterday", "6 Aug", "6 Aug 2025". */
  formatDay(time: number, now: number): string;
  /** "today, 07:15". */
  formatDayAndTime(time: number, now: number): string;
  /** "just now", "12 min ago", "5 h ago", "3 d ago". */
  formatAge(time: number, now: number): string;
};

const DATE_LOCALES = { fr, en: enGB };
/** Over a shorter distance, a bearing is only GPS error. */
const MIN_BEARING_DISTANCE_METRES = 10;

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);

  function formatDate(time: number, pattern: string): string {
    return format(time, pattern, { locale: DATE_LOCALES[language] });
  }

  function formatTime(time: number): string {
    return formatDate(time, "HH:mm");
  }

  function formatDay(time: number, now: number): string {
    const dayCount = differenceInCalendarDays(now, time);
    if (dayCount === 0) return t("time.today");
    if (dayCount === 1) return t("time.yesterday");
    return formatDate(time, isSameYear(time, now) ? "d MMM" : "d MMM yyyy");
  }

  function formatAge(time: number, now: number): string {
    const minutes = differenceInMinutes(now, time);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t("time.justNow");
    if (hours < 1) return t("time.minutesAgo", { minutes });
    if (hours < 48) return t("time.hoursAgo", { hours });
    return t("time.daysAgo", { days: Math.floor(hours / 24) });
  }

  function formatDistance(metres: number): string {
    if (Math.round(metres) < 1000) return `${Math.round(metres)}\u00a0m`;
    return `${formatDecimal(metres / 1000, metres < 9950 ? 1 : 0, language)}\u00a0km`;
  }

  function formatDirection(origin: Position, destination: Position): string {
    const metres = getDistanceMetres(origin, destination);
    const distance = formatDistance(metres);
    if (metres < MIN_BEARING_DISTANCE_METRES) return distance;
    return `${distance}\u00a0${t(`compass.${getCompassPoint(origin, destination)}`)}`;
  }

  function formatDegrees(degrees: number, hemisphere: "N" | "S" | "E" | "W"): string {
    return `${formatDecimal(Math.abs(degrees), 5, language)}°\u00a0${t(`compass.${hemisphere}`)}`;
  }

  function formatCoordinates({ lat, lon }: Position): string {
    return `${formatDegrees(lat, lat < 0 ? "S" : "N")}, ${formatDegrees(lon, lon < 0 ? "W" : "E")}`;
  }

  return {
    formatDecimal: (value, decimalCount) => formatDecimal(value, decimalCount, language),
    formatValue: (value, quantity) => formatValue(value, quantity, language),
    formatValueWithUnit: (value, quantity) => formatValueWithUnit(value, quantity, language),
    formatDistance,
    formatDirection,
    formatCoordinates,
    formatDate,
    formatTime,
    formatDay,
    formatDayAndTime: (time, now) => `${formatDay(time, now)}, ${formatTime(time)}`,
    formatAge,
  };
}
