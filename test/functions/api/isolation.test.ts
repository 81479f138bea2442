import { getFirestore } from "firebase-admin/firestore";

import { getUserRef } from "@/functions/firestore/users";
import { CONTRACT_ROWS, CONTRACT_TABLE } from "@/test/support/contractTable";
import { storeStations } from "@/test/support/stations";
import { startTestServer } from "@/test/support/testServer";

const OWNER_CALLS = [
  "reportPresence",
  "saveAlertRule",
  "saveCatch",
  "saveExitPoint",
  "sendDistressAlert",
  "uploadPhoto",
  "submitReport",
];

let server;
let owner;
let stranger;

// The owner has a record of each kind, with the IDs that the stranger's sample inputs name.
beforeAll(async () => {
  server = await startTestServer({ scope: "file" });
  await storeStations([{}]);
  owner = await server.createUser("premium");
  for (const name of OWNER_CALLS) await owner.call(name, CONTRACT_TABLE[name][1]);
});

beforeEach(async () => {
  stranger = await server.createUser("premium");
});

async function readUserDocuments(userId) {
  const queries = [
    getFirestore().collection("users").where("id", "==", userId),
    getFirestore().collection("distressAlerts").where("senderId", "==", userId),
    ...(await getUserRef(userId).listCollections()),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) =>
    docs.map((document) => [document.ref.path, document.data()]),
  );
}

it.each(CONTRACT_ROWS)("$name changes no document of another user", async ({ name, input }) => {
  const expectedDocuments = await readUserDocuments(owner.id);

  await Promise.allSettled([stranger.call(name, { ...input, userId: owner.id })]);

  expect(await readUserDocuments(owner.id)).toEqual(expectedDocuments);
});

it.each([
  ["getSentDistressAlert", null],
  ["listAlertRules", []],
  ["listCatchChanges", { changes: [], revision: 0, hasMore: false }],
  ["listExitPoints", []],
  ["listFavourites", []],
  ["listNearbyUsers", []],
  ["listReceivedDistressAlerts", []],
  ["listReports", []],
])("%s returns no record of another user", async (name, expected) => {
  const result = await stranger.call(name, { ...CONTRACT_TABLE[name][1], userId: owner.id });

  expect(result).toEqual(expected);
});

it.each(["acknowledgeDistressAlert", "cancelDistressAlert", "getDistressAlert", "retryReport"])(
  "%s does not find the record of another user",
  async (name) => {
    await expect(stranger.call(name, CONTRACT_TABLE[name][1])).rejects.toMatchObject({
      reason: "not-found",
    });
  },
);
