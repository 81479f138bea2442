import { enforceKeyRateLimit } from "@/functions/api/rateLimit";
import { START_TIME, startTestServer } from "@/test/support/testServer";

const LIMIT = { name: "example", maxCount: 1, windowMs: 60_000 };

beforeEach(async () => {
  await startTestServer();
  await enforceKeyRateLimit("first", LIMIT, START_TIME);
});

it("refuses a request above the limit within the window", async () => {
  const result = enforceKeyRateLimit("first", LIMIT, START_TIME + 59_999);

  await expect(result).rejects.toMatchObject({ reason: "rate-limited" });
});

it("accepts a request once the window has ended", async () => {
  await expect(enforceKeyRateLimit("first", LIMIT, START_TIME + 60_000)).resolves.toBeUndefined();
});

it("counts each key separately", async () => {
  await expect(enforceKeyRateLimit("second", LIMIT, START_TIME)).resolves.toBeUndefined();
});
