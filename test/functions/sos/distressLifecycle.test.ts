import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { setPremiumStatus } from "@/dev/seed/users";
import { deleteUserDistressData } from "@/functions/sos/deleteUserDistressData";
import { getDistressRef } from "@/functions/sos/distressStore";
import { createNearbyUser, SENDER_POSITION, startWithActiveAlert } from "@/test/support/distress";
import { START_TIME } from "@/test/support/testServer";

describe("reading", () => {
  it("gives a recipient the exact position and no user ID", async () => {
    const { recipient, id } = await startWithActiveAlert();

    expect(await recipient.call("getDistressAlert", { id })).toEqual({
      id,
      state: "active",
      createdAt: START_TIME,
      expiresAt: START_TIME + 2 * millisecondsInHour,
      acknowledgedCount: 0,
      senderPseudonym: "Truite 4821",
      position: SENDER_POSITION,
      message: "Stuck on the gravel bar",
      isSender: false,
      hasAcknowledged: false,
    });
  });

  it("lists the alert for its recipients only", async () => {
    const { server, recipient, id } = await startWithActiveAlert();
    const otherUser = await createNearbyUser(server);

    expect(await recipient.call("listReceivedDistressAlerts", null)).toMatchObject([{ id }]);
    expect(await otherUser.call("listReceivedDistressAlerts", null)).toEqual([]);
  });

  it.each(["getDistressAlert", "acknowledgeDistressAlert", "cancelDistressAlert"] as const)(
    "refuses %s to a user who is neither sender nor recipient",
    async (functionName) => {
      const { server, id } = await startWithActiveAlert();
      const otherUser = await server.createUser("premium");

      const result = otherUser.call(functionName, { id });

      await expect(result).rejects.toMatchObject({ reason: "not-found" });
    },
  );
});

describe("acknowledgement", () => {
  it("counts a recipient once", async () => {
    const { sender, recipient, id } = await startWithActiveAlert();

    await recipient.call("acknowledgeDistressAlert", { id });
    await recipient.call("acknowledgeDistressAlert", { id });

    expect(await sender.call("getSentDistressAlert", null)).toMatchObject({ acknowledgedCount: 1 });
  });

  it("is refused to the sender", async () => {
    const { sender, id } = await startWithActiveAlert();

    const result = sender.call("acknowledgeDistressAlert", { id });

    await expect(result).rejects.toMatchObject({ reason: "not-found" });
  });

  it("is refused once the alert has ended", async () => {
    const { sender, recipient, id } = await startWithActiveAlert();
    await sender.call("cancelDistressAlert", { id });

    const result = recipient.call("acknowledgeDistressAlert", { id });

    await expect(result).rejects.toMatchObject({ reason: "alert-ended" });
  });
});

describe("cancellation", () => {
  it("is allowed after a lapse", async () => {
    const { sender, id } = await startWithActiveAlert();
    await setPremiumStatus(sender.id, "lapsed", START_TIME);

    expect(await sender.call("cancelDistressAlert", { id })).toMatchObject({ state: "resolved" });
  });

  it("is refused to a recipient", async () => {
    const { recipient, id } = await startWithActiveAlert();

    const result = recipient.call("cancelDistressAlert", { id });

    await expect(result).rejects.toMatchObject({ reason: "not-found" });
  });

  it("notifies the recipients once, also when repeated", async () => {
    const { server, sender, recipient, id } = await startWithActiveAlert();

    await sender.call("cancelDistressAlert", { id });
    await sender.call("cancelDistressAlert", { id });

    expect(server.services.push.listPushes(recipient.pushToken)).toMatchObject([
      { title: "SOS: Truite 4821 needs help" },
      { title: "Alert cancelled" },
    ]);
  });

  it("erases the stored position and message", async () => {
    const { sender, id } = await startWithActiveAlert();

    await sender.call("cancelDistressAlert", { id });

    expect((await getDistressRef(id).get()).data()).toMatchObject({
      position: null,
      message: null,
    });
  });

  it("removes the alert from the recipient's list", async () => {
    const { sender, recipient, id } = await startWithActiveAlert();

    await sender.call("cancelDistressAlert", { id });

    expect(await recipient.call("listReceivedDistressAlerts", null)).toEqual([]);
  });
});

describe("expiry", () => {
  it.each([
    { ageMs: 2 * millisecondsInHour - 1, state: "active" },
    { ageMs: 2 * millisecondsInHour, state: "expired" },
  ])("reports an alert $ageMs ms old as $state", async ({ ageMs, state }) => {
    const { server, sender } = await startWithActiveAlert();

    server.advanceClock(ageMs);

    expect(await sender.call("getSentDistressAlert", null)).toMatchObject({ state });
  });

  it("withholds the position and message", async () => {
    const { server, recipient, id } = await startWithActiveAlert();
    server.advanceClock(2 * millisecondsInHour);

    const alert = await recipient.call("getDistressAlert", { id });

    expect(alert).toMatchObject({ position: null, message: null });
  });

  it("hides an alert whose TTL has passed", async () => {
    const { server, recipient, id } = await startWithActiveAlert();
    server.advanceClock(millisecondsInDay);

    const result = recipient.call("getDistressAlert", { id });

    await expect(result).rejects.toMatchObject({ reason: "not-found" });
  });
});

describe("deleteUserDistressData", () => {
  it("deletes the alerts that the user sent", async () => {
    const { server, sender, id } = await startWithActiveAlert();

    await deleteUserDistressData(server.services, sender.id);

    expect((await getDistressRef(id).get()).exists).toBe(false);
  });

  it("sends one cancellation for an active alert, also when repeated", async () => {
    const { server, sender, recipient } = await startWithActiveAlert();

    await deleteUserDistressData(server.services, sender.id);
    await deleteUserDistressData(server.services, sender.id);

    const pushes = server.services.push.listPushes(recipient.pushToken);
    expect(pushes.filter(({ title }) => title === "Alert cancelled")).toHaveLength(1);
  });

  it("leaves no reference to a helper in another user's alert", async () => {
    const { server, recipient, id } = await startWithActiveAlert();
    await recipient.call("acknowledgeDistressAlert", { id });

    await deleteUserDistressData(server.services, recipient.id);

    expect(JSON.stringify((await getDistressRef(id).get()).data())).not.toContain(recipient.id);
  });
});
