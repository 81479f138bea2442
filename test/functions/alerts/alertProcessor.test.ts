import { millisecondsInMinute } from "date-fns/constants";

import { setPremiumStatus } from "@/dev/seed/users";
import { createAlertProcessor } from "@/functions/alerts/alertProcessor";
import { getRuleRef } from "@/functions/alerts/store";
import { getUserRef } from "@/functions/firestore/users";
import { startAlertFixture, STATION_CODE } from "@/test/functions/alerts/alertFixture";
import { buildSettings } from "@/test/support/alerts";
import { START_TIME } from "@/test/support/testServer";

it("pushes a change and stores its event as delivered", async () => {
  const { pollFlow, listPushes, listEvents } = await startAlertFixture();

  await pollFlow(5.25);

  expect(listPushes()).toMatchObject([{ title: "L'Ain · Pont-d'Ain" }]);
  expect(await listEvents()).toMatchObject([{ delta: 0.25, delivered: true, holdReason: null }]);
});

it("does not write a rule that a reading leaves unchanged", async () => {
  const { user, pollFlow } = await startAlertFixture();
  const { updateTime } = await getRuleRef(user.id, STATION_CODE).get();

  await pollFlow(5.1);

  expect((await getRuleRef(user.id, STATION_CODE).get()).updateTime).toEqual(updateTime);
});

it("does not apply a height to a rule on flow", async () => {
  const { runPoll, createNextUpdate, listEvents } = await startAlertFixture();

  await runPoll(createNextUpdate(0.9, "height"));

  expect(await listEvents()).toEqual([]);
});

it("delivers a held event after the cooldown, for a station with no new reading", async () => {
  const { server, pollFlow, runPoll, listEvents } = await startAlertFixture();
  await pollFlow(5.25);
  await pollFlow(5.6);
  server.advanceClock(20 * millisecondsInMinute);

  await runPoll();

  const [event] = await listEvents();
  expect(event).toMatchObject({ toFlow: 5.6, delivered: true, holdReason: "cooldown" });
});

describe("concurrency", () => {
  it("gives one event and one push when two polls overlap", async () => {
    const { server, createNextUpdate, listPushes, listEvents } = await startAlertFixture();
    const update = createNextUpdate(6);
    const firstProcessor = await createAlertProcessor(server.services);
    const secondProcessor = await createAlertProcessor(server.services);

    await firstProcessor.processUpdates([update]);
    await secondProcessor.processUpdates([update]);
    await secondProcessor.deliverPendingAlerts();
    await firstProcessor.deliverPendingAlerts();

    expect(listPushes()).toHaveLength(1);
    expect(await listEvents()).toHaveLength(1);
  });

  it("does not restore a rule that was deleted during the poll", async () => {
    const { server, user, createNextUpdate } = await startAlertFixture();
    const processor = await createAlertProcessor(server.services);
    await getRuleRef(user.id, STATION_CODE).delete();

    await processor.processUpdates([createNextUpdate(6)]);

    expect(await user.call("listAlertRules", null)).toEqual([]);
  });

  it("keeps settings that were saved during the poll", async () => {
    const { server, user, createNextUpdate } = await startAlertFixture();
    const processor = await createAlertProcessor(server.services);
    await user.call("saveAlertRule", buildSettings({ thresholdM3s: 3 }));

    await processor.processUpdates([createNextUpdate(6)]);

    expect(await user.call("listAlertRules", null)).toMatchObject([{ thresholdM3s: 3 }]);
  });
});

describe("faults", () => {
  it("sends at the next poll the push of a poll that crashed before sending", async () => {
    const { server, createNextUpdate, pollFlow, listPushes } = await startAlertFixture();
    const crashedProcessor = await createAlertProcessor(server.services);
    await crashedProcessor.processUpdates([createNextUpdate(6)]);

    await pollFlow(6);

    expect(listPushes()).toHaveLength(1);
  });

  it("marks the event of a failed push as not delivered", async () => {
    const { server, pollFlow, listEvents } = await startAlertFixture();
    jest.spyOn(server.services.push, "send").mockRejectedValueOnce(new Error("Vendor is down"));

    await pollFlow(6);

    expect(await listEvents()).toMatchObject([{ delivered: false, holdReason: "send-failed" }]);
  });

  it("retries a failed push at the next poll", async () => {
    const { server, pollFlow, listPushes } = await startAlertFixture();
    jest.spyOn(server.services.push, "send").mockRejectedValueOnce(new Error("Vendor is down"));
    await pollFlow(6);

    await pollFlow(6);

    expect(listPushes()).toHaveLength(1);
  });

  it("sends one user's push while another user's is still outstanding", async () => {
    const { server, pollFlow } = await startAlertFixture();
    await (await server.createUser("premium")).call("saveAlertRule", buildSettings());
    await pollFlow(5);
    let resolveFirstSend = () => {};
    jest
      .spyOn(server.services.push, "send")
      .mockImplementationOnce(() => new Promise((resolve) => (resolveFirstSend = resolve)))
      .mockImplementationOnce(async () => resolveFirstSend());

    await pollFlow(6);

    expect(server.listLogEntries()).toContainEqual(
      expect.objectContaining({ event: "alerts-delivered", sentCount: 2 }),
    );
  });

  it("records that a user without a push token could not be reached", async () => {
    const { user, pollFlow, listEvents } = await startAlertFixture();
    await getUserRef(user.id).update({ pushToken: null });

    await pollFlow(6);

    expect(await listEvents()).toMatchObject([{ delivered: false, holdReason: "no-device" }]);
  });
});

describe("a lapsed subscription", () => {
  it("silences the rule", async () => {
    const { user, pollFlow, listPushes, listEvents } = await startAlertFixture();
    await setPremiumStatus(user.id, "lapsed", START_TIME);

    await pollFlow(9);

    expect(listPushes()).toEqual([]);
    expect(await listEvents()).toEqual([]);
  });

  it("does not report, after renewal, a change that occurred during the lapse", async () => {
    const { user, pollFlow, listEvents } = await startAlertFixture();
    await setPremiumStatus(user.id, "lapsed", START_TIME);
    await pollFlow(9);
    await setPremiumStatus(user.id, "premium", START_TIME);

    await pollFlow(9);

    expect(await listEvents()).toEqual([]);
  });
});
