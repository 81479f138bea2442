import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import { setPremiumStatus } from "@/dev/seed/users";
import { EVENT_PAGE_SIZE } from "@/functions/alerts/listAlertEvents";
import { getRuleRef } from "@/functions/alerts/store";
import { getFavouritesCollection } from "@/functions/favourites/store";
import { startAlertFixture, STATION_CODE } from "@/test/functions/alerts/alertFixture";
import { buildLevelSettings, buildSettings } from "@/test/support/alerts";
import { storeSeries } from "@/test/support/stations";
import { START_TIME } from "@/test/support/testServer";

describe("saveAlertRule", () => {
  it("adds the station to the favourites", async () => {
    const { user } = await startAlertFixture();

    const favourite = await getFavouritesCollection(user.id).doc(STATION_CODE).get();

    expect(favourite.exists).toBe(true);
  });

  it("replaces the station's rule", async () => {
    const { user } = await startAlertFixture();

    await user.call("saveAlertRule", buildLevelSettings());

    expect(await user.call("listAlertRules", null)).toEqual([buildLevelSettings()]);
  });

  it("starts a changed rule from a new baseline", async () => {
    const { user, pollFlow, listEvents } = await startAlertFixture();

    await user.call("saveAlertRule", buildSettings({ thresholdM3s: 0.3 }));
    await pollFlow(9);

    expect(await listEvents()).toEqual([]);
  });

  it("keeps the baseline if the settings are unchanged", async () => {
    const { user, pollFlow, listEvents } = await startAlertFixture();

    await user.call("saveAlertRule", buildSettings());
    await pollFlow(9);

    expect(await listEvents()).toMatchObject([{ fromFlow: 5 }]);
  });

  it("keeps the cooldown of a changed rule", async () => {
    const { user, pollFlow, listPushes } = await startAlertFixture();
    await pollFlow(6);

    await user.call("saveAlertRule", buildSettings({ thresholdM3s: 0.3 }));
    await pollFlow(7);
    await pollFlow(8);

    expect(listPushes()).toHaveLength(1);
  });

  it("takes no server-owned field from the client", async () => {
    const { user } = await startAlertFixture();
    const serverFields = { userId: "other", baselineFlow: 1, lastSentAt: 1 };

    await user.call("saveAlertRule", { ...buildLevelSettings(), ...serverFields });

    const rule = (await getRuleRef(user.id, STATION_CODE).get()).data();
    expect(rule).toMatchObject({ userId: user.id, baselineFlow: null, lastSentAt: null });
  });

  it.each([
    { overrides: { thresholdM3s: 7 }, reason: "invalid-input" },
    { overrides: { stationCode: "X000000000" }, reason: "not-found" },
  ])("rejects $overrides as $reason", async ({ overrides, reason }) => {
    const { user } = await startAlertFixture();

    const result = user.call("saveAlertRule", buildSettings(overrides));

    await expect(result).rejects.toMatchObject({ reason });
  });
});

describe("listAlertRules", () => {
  it("keeps the rules of a lapsed user", async () => {
    const { user } = await startAlertFixture();

    await setPremiumStatus(user.id, "lapsed", START_TIME);

    expect(await user.call("listAlertRules", null)).toEqual([buildSettings()]);
  });

  it("returns no rule of another user", async () => {
    const { server } = await startAlertFixture();

    const otherUser = await server.createUser("premium");

    expect(await otherUser.call("listAlertRules", null)).toEqual([]);
  });
});

describe("listAlertEvents", () => {
  it("continues from a cursor with the older events", async () => {
    const { user, runPoll, createNextUpdate } = await startAlertFixture();
    const firstTime = START_TIME + 15 * millisecondsInMinute;
    const points = range(EVENT_PAGE_SIZE + 1).map((index) => ({
      time: firstTime + index,
      value: 6 + index,
    }));
    await runPoll({ ...createNextUpdate(6), points });

    const { nextCursor } = await user.call("listAlertEvents", { cursor: null });
    const secondPage = await user.call("listAlertEvents", { cursor: nextCursor });

    expect(secondPage).toMatchObject({ events: [{ time: firstTime }], nextCursor: null });
  });

  it("leaves out events older than 30 days", async () => {
    const { server, pollFlow, listEvents } = await startAlertFixture();
    await pollFlow(6);

    server.advanceClock(30 * millisecondsInDay);

    expect(await listEvents()).toEqual([]);
  });
});

it("serves the preview's series without downsampling", async () => {
  const { user } = await startAlertFixture();
  const points = range(-1500, 0).map((index) => ({
    time: START_TIME + index * 5 * millisecondsInMinute,
    value: -index,
  }));
  await storeSeries(STATION_CODE, "flow", points);

  const { series } = await user.call("getAlertPreviewHistory", { stationCode: STATION_CODE });

  expect(series.flow).toEqual(points);
});
