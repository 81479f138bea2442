import { isInQuietHours } from "@/domain/alerts/quietHours";

const NIGHT = { quietStart: "22:00", quietEnd: "06:00", timeZone: "Europe/Paris" };

it.each([
  ["2026-06-15T21:59+02:00", false],
  ["2026-06-15T22:00+02:00", true],
  ["2026-06-16T00:00+02:00", true],
  ["2026-06-16T06:00+02:00", false],
  ["2026-03-29T05:59+02:00", true],
  ["2026-03-29T06:00+02:00", false],
  ["2026-10-25T05:59+01:00", true],
  ["2026-10-25T06:00+01:00", false],
])("treats %s as within 22:00 to 06:00 in Paris: %s", (time, expected) => {
  expect(isInQuietHours(NIGHT, Date.parse(time))).toBe(expected);
});

it("reads the hours in the rule's time zone", () => {
  const quietHours = { ...NIGHT, timeZone: "America/Martinique" };

  expect(isInQuietHours(quietHours, Date.parse("2026-06-15T10:00+02:00"))).toBe(true);
});
