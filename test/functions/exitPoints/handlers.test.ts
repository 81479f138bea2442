import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";

import { setPremiumStatus } from "@/dev/seed/users";
import { type ExitPointInput, MAX_EXIT_POINT_COUNT } from "@/domain/exitPoints/exitPoint";
import { getExitPointsCollection } from "@/functions/exitPoints/handlers";
import { START_TIME, startTestServer } from "@/test/support/testServer";

function buildExitPoint(overrides: Partial<ExitPointInput> = {}): ExitPointInput {
  return { id: randomUUID(), label: "Old bridge", lat: 46.03, lon: 5.32, ...overrides };
}

async function startWithExitPoint() {
  const server = await startTestServer();
  const user = await server.createUser("premium");
  const exitPoint = await user.call("saveExitPoint", buildExitPoint());
  return { server, user, exitPoint };
}

async function insertExitPoints(userId: string, count: number) {
  const batch = getFirestore().batch();
  for (const createdAt of range(count)) {
    const exitPoint = { ...buildExitPoint(), createdAt };
    batch.set(getExitPointsCollection(userId).doc(exitPoint.id), exitPoint);
  }
  await batch.commit();
}

describe("saveExitPoint", () => {
  it("stores the exit point with the server's time", async () => {
    const { user, exitPoint } = await startWithExitPoint();

    expect(await user.call("listExitPoints", null)).toEqual([
      { id: exitPoint.id, label: "Old bridge", lat: 46.03, lon: 5.32, createdAt: START_TIME },
    ]);
  });

  it("creates no duplicate when the request is repeated", async () => {
    const { user, exitPoint } = await startWithExitPoint();

    await user.call("saveExitPoint", exitPoint);

    expect(await user.call("listExitPoints", null)).toEqual([exitPoint]);
  });

  it("keeps createdAt when the label is edited", async () => {
    const { server, user, exitPoint } = await startWithExitPoint();
    server.advanceClock(1000);

    await user.call("saveExitPoint", { ...exitPoint, label: "Ford" });

    expect(await user.call("listExitPoints", null)).toMatchObject([
      { label: "Ford", createdAt: START_TIME },
    ]);
  });

  it("cannot overwrite another user's exit point", async () => {
    const { server, user, exitPoint } = await startWithExitPoint();
    const otherUser = await server.createUser("premium");

    await otherUser.call("saveExitPoint", { ...exitPoint, label: "Ford" });

    expect(await user.call("listExitPoints", null)).toEqual([exitPoint]);
  });

  it.each([
    ["an ID with a slash", { id: "a/b" }],
    ["a label of 41 characters", { label: "a".repeat(41) }],
    ["a latitude above 90", { lat: 91 }],
  ])("rejects %s", async (_case, overrides) => {
    const { user } = await startWithExitPoint();

    const result = user.call("saveExitPoint", buildExitPoint(overrides));

    await expect(result).rejects.toMatchObject({ reason: "invalid-input" });
  });

  it("rejects a new exit point at the count limit", async () => {
    const { user } = await startWithExitPoint();
    await insertExitPoints(user.id, MAX_EXIT_POINT_COUNT - 1);

    const result = user.call("saveExitPoint", buildExitPoint());

    await expect(result).rejects.toMatchObject({ reason: "limit-reached" });
  });

  it("accepts an edit at the count limit", async () => {
    const { user, exitPoint } = await startWithExitPoint();
    await insertExitPoints(user.id, MAX_EXIT_POINT_COUNT - 1);

    const result = user.call("saveExitPoint", { ...exitPoint, label: "Ford" });

    await expect(result).resolves.toMatchObject({ label: "Ford" });
  });
});

describe("deleteExitPoint", () => {
  it("removes the exit point", async () => {
    const { user, exitPoint } = await startWithExitPoint();

    await user.call("deleteExitPoint", { id: exitPoint.id });

    expect(await user.call("listExitPoints", null)).toEqual([]);
  });

  it("succeeds for an exit point that never reached the server", async () => {
    const { user } = await startWithExitPoint();

    await expect(user.call("deleteExitPoint", { id: randomUUID() })).resolves.toBeNull();
  });

  it("cannot delete another user's exit point", async () => {
    const { server, user, exitPoint } = await startWithExitPoint();
    const otherUser = await server.createUser("premium");

    await otherUser.call("deleteExitPoint", { id: exitPoint.id });

    expect(await user.call("listExitPoints", null)).toEqual([exitPoint]);
  });
});

describe("after a lapse", () => {
  it("still lists the exit points", async () => {
    const { user, exitPoint } = await startWithExitPoint();

    await setPremiumStatus(user.id, "lapsed", START_TIME);

    expect(await user.call("listExitPoints", null)).toEqual([exitPoint]);
  });

  it.each(["saveExitPoint", "deleteExitPoint"] as const)("rejects %s", async (functionName) => {
    const { user, exitPoint } = await startWithExitPoint();
    await setPremiumStatus(user.id, "lapsed", START_TIME);

    const result = user.call(functionName, exitPoint);

    await expect(result).rejects.toMatchObject({ reason: "premium-required" });
  });
});
