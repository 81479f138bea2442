import { flattenObject, mapValues } from "es-toolkit";

import { createFormatters } from "@/i18n/formatters";
import { resources } from "@/i18n/resources";

const NOW = Date.parse("2026-06-15T00:30:00+02:00");
const { formatAge, formatDay, formatDistance } = createFormatters("en");

it.each([
  [-3, "just now"],
  [59, "59\u00a0min\u00a0ago"],
  [60, "1\u00a0h\u00a0ago"],
  [2_879, "47\u00a0h\u00a0ago"],
  [2_880, "2\u00a0d\u00a0ago"],
])("formats an age of %d minutes as %s", (minutes, expected) => {
  expect(formatAge(NOW - minutes * 60_000, NOW)).toBe(expected);
});

it.each([
  ["2026-06-15T00:00:00+02:00", "today"],
  ["2026-06-14T23:59:00+02:00", "yesterday"],
  ["2026-01-06T12:00:00Z", "6 Jan"],
  ["2025-08-06T12:00:00Z", "6 Aug 2025"],
])("formats the day of %s as %s", (isoTime, expected) => {
  expect(formatDay(Date.parse(isoTime), NOW)).toBe(expected);
});

it.each([
  [850, "850\u00a0m"],
  [999.6, "1.0\u00a0km"],
  [2_940, "2.9\u00a0km"],
  [9_960, "10\u00a0km"],
])("formats %d metres as %s", (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

it("uses the same placeholders in French and English", () => {
  const listPlaceholders = (messages) =>
    mapValues(
      flattenObject(messages),
      (text) => new Set(JSON.stringify(text).match(/{{(?!count)\w+}}/g)),
    );

  expect(listPlaceholders(resources.fr)).toEqual(listPlaceholders(resources.en));
});
