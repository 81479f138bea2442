import { randomUUID } from "node:crypto";

import { getAuth } from "firebase-admin/auth";
import { type DocumentReference, type Firestore, getFirestore } from "firebase-admin/firestore";

import type { TestUser } from "@/dev/seed/users";
import { DELETION_DELAY_MS } from "@/functions/deletion/deletionQueue";
import { getUserCollection } from "@/functions/firestore/users";
import { buildSettings } from "@/test/support/alerts";
import { buildCatchInput } from "@/test/support/catches";
import { signInWithCode } from "@/test/support/signIn";
import { storeStations } from "@/test/support/stations";
import { listMediaKeys, uploadTestPhoto } from "@/test/support/testPhotos";
import { submitTestReport } from "@/test/support/testReports";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const POSITION = { lat: 46.05, lon: 5.34 };

let server: TestServer;
let user: TestUser;

/** Returns the path and content of every document, including those under a missing parent. */
async function listDocuments(parent: Firestore | DocumentReference): Promise<string[]> {
  const collections = await parent.listCollections();
  const refs = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const documents = refs.flat().map(async (ref) => {
    const data = (await ref.get()).data();
    const descendants = await listDocuments(ref);
    return data ? [`${ref.path} ${JSON.stringify(data)}`, ...descendants] : descendants;
  });
  return (await Promise.all(documents)).flat();
}

async function listDocumentsOf({ id, email }: TestUser): Promise<string[]> {
  const documents = await listDocuments(getFirestore());
  return documents.filter((document) => document.includes(id) || document.includes(email));
}

async function createUserWithData(): Promise<TestUser> {
  const newUser = await server.createUser("premium");
  await uploadTestPhoto(newUser);
  await newUser.call("saveExitPoint", { id: randomUUID(), label: "Old bridge", ...POSITION });
  await newUser.call("reportPresence", POSITION);
  return newUser;
}

function sendDistressAlert(sender: TestUser) {
  const position = { ...POSITION, accuracyMetres: 8 };
  return sender.call("sendDistressAlert", { id: randomUUID(), position, message: "" });
}

async function saveRecordOfEachKind(owner: TestUser) {
  const stationCode = "V271201001";
  const receipt = server.services.receiptVerifier.setSubscriptionExpiry(
    owner.id,
    Date.UTC(2099, 0),
  );
  await storeStations([{ code: stationCode }]);
  await owner.call("verifyPurchase", { receipt });
  await owner.call("addFavourite", { stationCode });
  await owner.call("saveAlertRule", buildSettings({ stationCode }));
  await owner.call("saveCatch", buildCatchInput({ photoIds: [await uploadTestPhoto(owner)] }));
  await submitTestReport(owner);
  await sendDistressAlert(owner);
}

async function completeDeletions() {
  server.advanceClock(DELETION_DELAY_MS);
  await server.runSchedule("completeDeletions");
}

beforeEach(async () => {
  server = await startTestServer();
  user = await createUserWithData();
});

it("leaves no document of the user", async () => {
  const neighbour = await createUserWithData();
  await saveRecordOfEachKind(user);
  await sendDistressAlert(neighbour);

  await user.call("deleteAccount", null);
  await completeDeletions();

  expect(await listDocumentsOf(user)).toEqual([]);
});

it("deletes the user's files at once", async () => {
  await user.call("deleteAccount", null);

  expect(listMediaKeys(server.services.mediaStore)).toEqual([]);
});

it("deletes the Auth user at once", async () => {
  await user.call("deleteAccount", null);

  await expect(getAuth().getUser(user.id)).rejects.toMatchObject({ code: "auth/user-not-found" });
});

it("keeps the documents of other users", async () => {
  const neighbour = await createUserWithData();
  const expectedDocuments = await listDocumentsOf(neighbour);

  await user.call("deleteAccount", null);

  expect(await listDocumentsOf(neighbour)).toEqual(expectedDocuments);
});

it("refuses writes with the deleted user's unexpired token", async () => {
  await user.call("deleteAccount", null);

  const result = user.call("updatePseudonym", { pseudonym: "Anne" });

  await expect(result).rejects.toMatchObject({ reason: "unauthenticated" });
});

it("deletes a document that a concurrent request wrote afterwards", async () => {
  await user.call("deleteAccount", null);
  await server.runSchedule("completeDeletions");
  await getUserCollection(user.id, "catches").add({ species: "Pike" });

  await completeDeletions();

  expect(await listDocumentsOf(user)).toEqual([]);
});

it("keeps a new account of the same address", async () => {
  await user.call("deleteAccount", null);
  const session = await signInWithCode(server, user.email);

  await completeDeletions();

  expect(await session.call("getAccount", null)).toMatchObject({ isPremium: false });
});

describe("when the media store is down", () => {
  beforeEach(async () => {
    jest.spyOn(server.services.mediaStore, "delete").mockRejectedValueOnce(new Error("Timeout"));
    await user.call("deleteAccount", null);
  });

  it("keeps only the documents that it needs to resume", async () => {
    expect(await listDocumentsOf(user)).toEqual([
      expect.stringContaining(`deletions/${user.id}`),
      expect.stringContaining(`users/${user.id}/photos/`),
    ]);
  });

  it("deletes the files at the next scheduled run", async () => {
    await completeDeletions();

    expect(listMediaKeys(server.services.mediaStore)).toEqual([]);
  });

  it("retries after a scheduled run fails too", async () => {
    jest.mocked(server.services.mediaStore.delete).mockRejectedValueOnce(new Error("Timeout"));
    await completeDeletions();

    await completeDeletions();

    expect(listMediaKeys(server.services.mediaStore)).toEqual([]);
  });
});
