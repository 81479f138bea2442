import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import type { TestUser } from "@/dev/seed/users";
import { setPremiumStatus } from "@/dev/seed/users";
import { MAX_CATCH_COUNT } from "@/domain/catches/catch";
import { getCatchesCollection, getCountersRef } from "@/functions/catches/catchDocuments";
import { writeDocuments } from "@/functions/firestore/writeDocuments";
import { buildCatch, buildCatchInput } from "@/test/support/catches";
import { listMediaKeys, uploadTestPhoto } from "@/test/support/testPhotos";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

const INPUT = buildCatchInput({ stationCode: null });

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser("premium");
});

async function listCatches(owner = user) {
  const { changes } = await owner.call("listCatchChanges", { afterRevision: 0 });
  return changes.flatMap(({ record }) => record ?? []);
}

describe("saveCatch", () => {
  it("stores one catch when the call is repeated", async () => {
    await user.call("saveCatch", INPUT);
    await user.call("saveCatch", INPUT);

    expect(await listCatches()).toMatchObject([{ id: INPUT.id, species: "Brown trout" }]);
  });

  it("ignores a version that arrives after a later one", async () => {
    await user.call("saveCatch", { ...INPUT, species: "Pike", editedAt: INPUT.editedAt + 1 });

    await user.call("saveCatch", INPUT);

    expect(await listCatches()).toMatchObject([{ species: "Pike" }]);
  });

  it("refuses a save that arrives after the deletion", async () => {
    await user.call("deleteCatch", { id: INPUT.id });

    await expect(user.call("saveCatch", INPUT)).rejects.toMatchObject({ reason: "not-found" });
  });

  it("deletes the file of a removed photo", async () => {
    const photoIds = [await uploadTestPhoto(user), await uploadTestPhoto(user)];
    await user.call("saveCatch", { ...INPUT, photoIds });

    await user.call("saveCatch", { ...INPUT, photoIds: photoIds.slice(1) });

    expect(listMediaKeys(server.services.mediaStore)).toHaveLength(1);
  });
});

describe("a full log", () => {
  beforeEach(async () => {
    await getCountersRef(user.id).set({ revision: 0, catchCount: MAX_CATCH_COUNT - 1 });
    await user.call("saveCatch", INPUT);
  });

  it("refuses another catch", async () => {
    const result = user.call("saveCatch", { ...INPUT, id: randomUUID() });

    await expect(result).rejects.toMatchObject({ reason: "limit-reached" });
  });

  it("accepts an edit", async () => {
    const result = user.call("saveCatch", { ...INPUT, lengthCm: 43 });

    await expect(result).resolves.toMatchObject({ lengthCm: 43 });
  });

  it("accepts another catch after a deletion", async () => {
    const id = randomUUID();
    await user.call("deleteCatch", { id: INPUT.id });

    await expect(user.call("saveCatch", { ...INPUT, id })).resolves.toMatchObject({ id });
  });
});

describe("deleteCatch", () => {
  it("deletes the photo files", async () => {
    await user.call("saveCatch", { ...INPUT, photoIds: [await uploadTestPhoto(user)] });

    await user.call("deleteCatch", { id: INPUT.id });

    expect(listMediaKeys(server.services.mediaStore)).toEqual([]);
  });

  it("leaves another user's catch with the same ID", async () => {
    const otherUser = await server.createUser("premium");
    await user.call("saveCatch", INPUT);

    await otherUser.call("deleteCatch", { id: INPUT.id });

    expect(await listCatches()).toHaveLength(1);
  });
});

describe("listCatchChanges", () => {
  it("omits the catches of other users", async () => {
    await user.call("saveCatch", INPUT);

    expect(await listCatches(await server.createUser("premium"))).toEqual([]);
  });

  it("returns only the changes after a revision", async () => {
    await user.call("saveCatch", INPUT);
    await user.call("saveCatch", { ...INPUT, id: randomUUID() });
    const { revision } = await user.call("listCatchChanges", { afterRevision: 0 });
    await user.call("deleteCatch", { id: INPUT.id });

    const { changes } = await user.call("listCatchChanges", { afterRevision: revision });

    expect(changes).toEqual([{ id: INPUT.id, record: null }]);
  });

  it("ends a page after 500 changes", async () => {
    await writeDocuments(range(1, 502), (batch, revision) =>
      batch.set(getCatchesCollection(user.id).doc(), {
        userId: user.id,
        revision,
        record: buildCatch(),
        lookup: null,
      }),
    );

    const page = await user.call("listCatchChanges", { afterRevision: 0 });

    expect(page).toMatchObject({ revision: 500, hasMore: true });
  });
});

describe("after a lapse", () => {
  beforeEach(async () => {
    await user.call("saveCatch", INPUT);
    await setPremiumStatus(user.id, "lapsed", START_TIME);
  });

  it("lists the catches", async () => {
    expect(await listCatches()).toHaveLength(1);
  });

  it.each(["saveCatch", "deleteCatch"] as const)("refuses %s", async (name) => {
    await expect(user.call(name, INPUT)).rejects.toMatchObject({ reason: "premium-required" });
  });
});
