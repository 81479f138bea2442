import { readFileSync } from "node:fs";

import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";

const ROOT_COLLECTIONS = [
  "backfills",
  "deletions",
  "departmentContacts",
  "distressAlerts",
  "rateLimits",
  "signInCodes",
  "snapshots",
  "stations",
];
const USER_COLLECTIONS = [
  "alertEvents",
  "alertRules",
  "catches",
  "counters",
  "exitPoints",
  "favourites",
  "photos",
  "presence",
  "rateLimits",
  "reports",
  "subscriptions",
];
const DOCUMENT_PATHS = [
  ...ROOT_COLLECTIONS.map((name) => `${name}/document`),
  "stations/document/days/document",
  "users/owner",
  ...USER_COLLECTIONS.map((name) => `users/owner/${name}/document`),
];
const DENIED = { code: "permission-denied" };

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: "demo-rules",
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(DOCUMENT_PATHS.map((path) => firestore.doc(path).set({ userId: "owner" })));
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ["an anonymous client", () => environment.unauthenticatedContext()],
  ["the owner", () => environment.authenticatedContext("owner", { email_verified: true })],
  ["a stranger", () => environment.authenticatedContext("stranger", { email_verified: true })],
])("%s", (_client, createContext) => {
  let firestore;

  beforeAll(() => {
    firestore = createContext().firestore();
  });

  it.each(DOCUMENT_PATHS)("cannot read %s", async (path) => {
    await expect(firestore.doc(path).get()).rejects.toMatchObject(DENIED);
  });

  it.each(DOCUMENT_PATHS)("cannot list the collection of %s", async (path) => {
    await expect(firestore.doc(path).parent.get()).rejects.toMatchObject(DENIED);
  });

  it.each(DOCUMENT_PATHS)("cannot add to the collection of %s", async (path) => {
    await expect(firestore.doc(path).parent.add({ userId: "owner" })).rejects.toMatchObject(DENIED);
  });

  it.each(DOCUMENT_PATHS)("cannot overwrite %s", async (path) => {
    await expect(firestore.doc(path).set({ userId: "owner" })).rejects.toMatchObject(DENIED);
  });

  it.each(DOCUMENT_PATHS)("cannot delete %s", async (path) => {
    await expect(firestore.doc(path).delete()).rejects.toMatchObject(DENIED);
  });

  it("cannot grant premium", async () => {
    const result = firestore.doc("users/owner").update({ isPremium: true, premiumUntil: 4e12 });

    await expect(result).rejects.toMatchObject(DENIED);
  });
});
