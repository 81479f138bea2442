import { TZDate } from "@date-fns/tz";
import { millisecondsInHour, millisecondsInMinute, minutesInDay } from "date-fns/constants";
import { uniqBy, windowed } from "es-toolkit";
import * as fc from "fast-check";

import { ALERT_DIRECTIONS, type AlertSettings } from "@/domain/alerts/rule";
import { buildLevelSettings, buildSettings, type Poll, replayPolls } from "@/test/support/alerts";

/** Evenings before the spring clock change, the autumn one, and an ordinary night. */
const START_TIMES = ["2026-03-28T21:00Z", "2026-10-24T21:00Z", "2026-06-15T19:00Z"].map(Date.parse);

const settingsArbitrary: fc.Arbitrary<AlertSettings> = fc
  .tuple(
    fc.constantFrom<AlertSettings>(buildSettings({ thresholdM3s: 5 }), buildLevelSettings()),
    fc.constantFrom(...ALERT_DIRECTIONS),
    fc.constantFrom("Europe/Paris", "America/Martinique", "Indian/Reunion"),
  )
  .map(([settings, direction, timeZone]) => ({ ...settings, direction, timeZone }));

const stepArbitrary = fc.record({
  stepMinutes: fc.integer({ min: 1, max: 40 }),
  delayMinutes: fc.integer({ min: 0, max: 180 }),
  values: fc.array(fc.integer({ min: 85, max: 115 }), { maxLength: 3 }),
});

/** Polls at irregular times that bring late, out-of-order and stale readings. */
const pollsArbitrary: fc.Arbitrary<Poll[]> = fc
  .tuple(fc.constantFrom(...START_TIMES), fc.array(stepArbitrary, { minLength: 30 }))
  .map(([startTime, steps]) => {
    let now = startTime;
    return steps.map(({ stepMinutes, delayMinutes, values }) => {
      now += stepMinutes * millisecondsInMinute;
      const time = now - delayMinutes * millisecondsInMinute - values.length;
      return { now, points: values.map((value, index) => ({ time: time + index, value })) };
    });
  });

function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * millisecondsInMinute).toISOString().slice(11, 16);
}

function getMinutesSince(startMinute: number, time: number, timeZone: string): number {
  const date = new TZDate(time, timeZone);
  return (date.getHours() * 60 + date.getMinutes() - startMinute + minutesInDay) % minutesInDay;
}

it("never sends two pushes within 30 minutes", () => {
  fc.assert(
    fc.property(settingsArbitrary, pollsArbitrary, (settings, polls) => {
      const sendTimes = replayPolls(settings, polls).pushes.map(({ sentAt }) => sentAt);

      const intervals = windowed(sendTimes, 2).map(([first = 0, second = 0]) => second - first);

      expect(Math.min(...intervals)).toBeGreaterThanOrEqual(30 * millisecondsInMinute);
    }),
  );
});

it("never sends a push in quiet hours, across midnight and clock changes", () => {
  const quietArbitrary = fc.record({
    startMinute: fc.nat(minutesInDay - 1),
    durationMinutes: fc.integer({ min: 1, max: minutesInDay - 1 }),
  });
  fc.assert(
    fc.property(settingsArbitrary, quietArbitrary, pollsArbitrary, (settings, quiet, polls) => {
      const quietStart = formatMinuteOfDay(quiet.startMinute);
      const quietEnd = formatMinuteOfDay(quiet.startMinute + quiet.durationMinutes);

      const { pushes } = replayPolls({ ...settings, quietStart, quietEnd }, polls);

      const offsets = pushes.map(({ sentAt }) =>
        getMinutesSince(quiet.startMinute, sentAt, settings.timeZone),
      );
      expect(Math.min(...offsets)).toBeGreaterThanOrEqual(quiet.durationMinutes);
    }),
  );
});

it("never pushes a stale reading", () => {
  fc.assert(
    fc.property(settingsArbitrary, pollsArbitrary, (settings, polls) => {
      const ages = replayPolls(settings, polls).pushes.map(({ sentAt, time }) => sentAt - time);

      expect(Math.max(...ages)).toBeLessThanOrEqual(2 * millisecondsInHour);
    }),
  );
});

it("never pushes a fall for a rise-only rule", () => {
  fc.assert(
    fc.property(settingsArbitrary, pollsArbitrary, (settings, polls) => {
      const { pushes } = replayPolls({ ...settings, direction: "rise" }, polls);

      expect(pushes.filter(({ fromValue, toValue }) => toValue <= fromValue)).toEqual([]);
    }),
  );
});

it("gives each event its own ID", () => {
  fc.assert(
    fc.property(settingsArbitrary, pollsArbitrary, (settings, polls) => {
      const { events } = replayPolls(settings, polls);

      expect(uniqBy(events, ({ id }) => id)).toEqual(events);
    }),
  );
});

it("gives the same result if every poll runs twice", () => {
  fc.assert(
    fc.property(settingsArbitrary, pollsArbitrary, (settings, polls) => {
      const repeatedPolls = polls.flatMap((poll) => [poll, poll]);

      expect(replayPolls(settings, repeatedPolls)).toEqual(replayPolls(settings, polls));
    }),
  );
});
