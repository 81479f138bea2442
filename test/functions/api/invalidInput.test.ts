import { CONTRACT_ROWS } from "@/test/support/contractTable";
import { startTestServer } from "@/test/support/testServer";

const OVERSIZED_TEXT = "a".repeat(5_000_000);
const REFUSAL = { reason: expect.stringMatching(/^invalid-(input|photo)$/) };

const ROWS = CONTRACT_ROWS.filter(({ input }) => input !== null);
const FIELDS = ROWS.flatMap((row) => Object.keys(row.input).map((field) => ({ ...row, field })));
const TEXT_FIELDS = FIELDS.filter(({ input, field }) => typeof input[field] === "string");
const ID_FIELDS = FIELDS.filter(({ field }) => /^(id|\w+Id|stationCode)$/.test(field));

let user;

beforeAll(async () => {
  const server = await startTestServer({ scope: "file" });
  user = await server.createUser("premium");
});

it.each(ROWS)("$name refuses a null input", async ({ name }) => {
  await expect(user.call(name, null)).rejects.toMatchObject(REFUSAL);
});

it.each(FIELDS)("$name refuses an array as $field", async ({ name, input, field }) => {
  const result = user.call(name, { ...input, [field]: [{ toString: null }] });

  await expect(result).rejects.toMatchObject(REFUSAL);
});

it.each(TEXT_FIELDS)("$name refuses an oversized $field", async ({ name, input, field }) => {
  await expect(user.call(name, { ...input, [field]: OVERSIZED_TEXT })).rejects.toMatchObject(
    REFUSAL,
  );
});

it.each(ID_FIELDS)("$name refuses a slash in $field", async ({ name, input, field }) => {
  await expect(user.call(name, { ...input, [field]: `${input[field]}/a/b` })).rejects.toMatchObject(
    REFUSAL,
  );
});
