import { CONTRACT_ROWS, CONTRACT_TABLE } from "@/test/support/contractTable";
import { startTestServer } from "@/test/support/testServer";

const PRIVATE_ROWS = CONTRACT_ROWS.filter(({ accessLevel }) => accessLevel !== "public");
const PREMIUM_ROWS = CONTRACT_ROWS.filter(({ accessLevel }) => accessLevel === "premium");

let server;

beforeAll(async () => {
  server = await startTestServer({ scope: "file" });
});

it("has a row for every deployed callable function", async () => {
  const { functions } = server;

  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );

  expect(Object.keys(CONTRACT_TABLE).sort()).toEqual(callableNames.sort());
});

it.each(PRIVATE_ROWS)("$name refuses a signed-out caller", async ({ name, input }) => {
  await expect(server.callSignedOut(name, input)).rejects.toMatchObject({
    reason: "unauthenticated",
  });
});

describe.each(["free", "lapsed"])("for a %s user", (status) => {
  it.each(PREMIUM_ROWS)("$name requires premium", async ({ name, input }) => {
    const user = await server.createUser(status);

    await expect(user.call(name, input)).rejects.toMatchObject({ reason: "premium-required" });
  });
});
