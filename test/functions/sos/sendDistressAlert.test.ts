import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { getUserRef } from "@/functions/firestore/users";
import { getDistressCollection, getDistressRef } from "@/functions/sos/distressStore";
import {
  buildDistressRequest,
  createNearbyUser,
  SENDER_POSITION,
  startWithActiveAlert,
  startWithNearbyUser,
} from "@/test/support/distress";
import { START_TIME, startTestServer } from "@/test/support/testServer";

describe("recipients", () => {
  it.each([
    { distanceMetres: 4_990, recipientsCount: 1 },
    { distanceMetres: 5_010, recipientsCount: 0 },
  ])(
    "counts $recipientsCount at $distanceMetres m",
    async ({ distanceMetres, recipientsCount }) => {
      const server = await startTestServer();
      const sender = await server.createUser("premium");
      await createNearbyUser(server, distanceMetres);

      const alert = await sender.call("sendDistressAlert", buildDistressRequest());

      expect(alert).toMatchObject({ state: "active", recipientsCount });
    },
  );

  it.each([
    { ageMs: 15 * millisecondsInMinute - 1, notifiedCount: 1 },
    { ageMs: 15 * millisecondsInMinute, notifiedCount: 0 },
  ])("notifies $notifiedCount hidden users after $ageMs ms", async ({ ageMs, notifiedCount }) => {
    const { server, sender, recipient } = await startWithNearbyUser();
    await recipient.call("setVisibility", { visibleToOthers: false });
    server.advanceClock(ageMs);

    const alert = await sender.call("sendDistressAlert", buildDistressRequest());

    expect(alert).toMatchObject({ notifiedCount });
  });

  it("excludes the sender", async () => {
    const sender = await createNearbyUser(await startTestServer(), 0);

    const alert = await sender.call("sendDistressAlert", buildDistressRequest());

    expect(alert.recipientsCount).toBe(0);
  });
});

describe("pushes", () => {
  it("sends the pseudonym, the message and a link to the alert", async () => {
    const { server, recipient, id } = await startWithActiveAlert();

    expect(server.services.push.listPushes(recipient.pushToken)).toMatchObject([
      {
        title: "SOS: Truite 4821 needs help",
        body: "Stuck on the gravel bar",
        channel: "distress",
        target: { type: "distress", alertId: id },
      },
    ]);
  });

  it("writes in the recipient's language", async () => {
    const { server, sender, recipient } = await startWithNearbyUser();
    await getUserRef(recipient.id).update({ language: "fr" });

    await sender.call("sendDistressAlert", buildDistressRequest());

    expect(server.services.push.listPushes(recipient.pushToken)[0].title).toContain(
      "besoin d'aide",
    );
  });

  it("does not count a refused push as notified", async () => {
    const { server, sender } = await startWithNearbyUser();
    jest.spyOn(server.services.push, "send").mockRejectedValue(new Error("Vendor unavailable"));

    const alert = await sender.call("sendDistressAlert", buildDistressRequest());

    expect(alert).toMatchObject({ recipientsCount: 1, notifiedCount: 0, isNotifying: false });
  });

  it("does not count a recipient without a push token as notified", async () => {
    const { server, sender, recipient } = await startWithNearbyUser();
    await createNearbyUser(server);
    await getUserRef(recipient.id).update({ pushToken: null });

    const alert = await sender.call("sendDistressAlert", buildDistressRequest());

    expect(alert).toMatchObject({ recipientsCount: 2, notifiedCount: 1 });
  });
});

describe("repeated requests", () => {
  it("stores one alert for two simultaneous sends", async () => {
    const { sender } = await startWithNearbyUser();

    const alerts = await Promise.all([
      sender.call("sendDistressAlert", buildDistressRequest()),
      sender.call("sendDistressAlert", buildDistressRequest()),
    ]);

    expect(alerts[1].id).toBe(alerts[0].id);
    expect((await getDistressCollection().get()).size).toBe(1);
  });

  it("does not push twice to a notified recipient", async () => {
    const { server, sender, recipient, id } = await startWithActiveAlert();

    await sender.call("sendDistressAlert", buildDistressRequest({ id }));

    expect(server.services.push.listPushes(recipient.pushToken)).toHaveLength(1);
  });

  it("pushes again after a refused push", async () => {
    const { server, sender } = await startWithNearbyUser();
    jest.spyOn(server.services.push, "send").mockRejectedValueOnce(new Error("Vendor unavailable"));
    const request = buildDistressRequest();
    await sender.call("sendDistressAlert", request);

    expect(await sender.call("sendDistressAlert", request)).toMatchObject({ notifiedCount: 1 });
  });

  it.each([
    { lease: "held", pushLeaseUntil: START_TIME + 1, notifiedCount: 0, isNotifying: true },
    { lease: "expired", pushLeaseUntil: START_TIME, notifiedCount: 1, isNotifying: false },
  ])(
    "sends $notifiedCount pushes if another request's lease is $lease",
    async ({ pushLeaseUntil, notifiedCount, isNotifying }) => {
      const { sender, id } = await startWithActiveAlert();
      await getDistressRef(id).update({ notifiedIds: [], pushLeaseUntil });

      const alert = await sender.call("sendDistressAlert", buildDistressRequest({ id }));

      expect(alert).toMatchObject({ notifiedCount, isNotifying });
    },
  );

  it("adds a user who has arrived since the first send", async () => {
    const { server, sender, id } = await startWithActiveAlert();
    await createNearbyUser(server);

    const alert = await sender.call("sendDistressAlert", buildDistressRequest({ id }));

    expect(alert).toMatchObject({ recipientsCount: 2, notifiedCount: 2 });
  });

  it("updates the position without erasing the message", async () => {
    const { sender, recipient, id } = await startWithActiveAlert();
    const position = { ...SENDER_POSITION, lat: 46.05 };

    await sender.call("sendDistressAlert", buildDistressRequest({ id, position }));

    expect(await recipient.call("getDistressAlert", { id })).toMatchObject({
      position,
      message: "Stuck on the gravel bar",
    });
  });

  it("does not reactivate a cancelled alert", async () => {
    const { sender, id } = await startWithActiveAlert();
    await sender.call("cancelDistressAlert", { id });

    const alert = await sender.call("sendDistressAlert", buildDistressRequest({ id }));

    expect(alert.state).toBe("resolved");
  });

  it("creates a new alert once the previous one has expired", async () => {
    const { server, sender } = await startWithActiveAlert();
    server.advanceClock(2 * millisecondsInHour);
    const request = buildDistressRequest();

    const alert = await sender.call("sendDistressAlert", request);

    expect(alert).toMatchObject({ id: request.id, state: "active" });
  });
});

describe("refusals", () => {
  it("refuses the ID of another user's alert", async () => {
    const { recipient, id } = await startWithActiveAlert();

    const result = recipient.call("sendDistressAlert", buildDistressRequest({ id }));

    await expect(result).rejects.toMatchObject({ reason: "invalid-input" });
  });

  it("refuses the 11th alert in 2 hours", async () => {
    const { sender, id } = await startWithActiveAlert();
    await sender.call("cancelDistressAlert", { id });
    const cancelledAlert = (await getDistressRef(id).get()).data();
    await Promise.all(Array.from({ length: 9 }, () => getDistressCollection().add(cancelledAlert)));

    const result = sender.call("sendDistressAlert", buildDistressRequest());

    await expect(result).rejects.toMatchObject({ reason: "rate-limited" });
  });
});
