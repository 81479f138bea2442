import { ApiError } from "@/domain/api/ApiError";
import { createMemoryStorage } from "@/test/support/memoryStorage";
import { buildSave, startOutbox } from "@/test/support/outbox";

const CORRUPT_KEY = "outbox:user-1:note:damaged";
const DISK_FULL_ERROR = new Error("database or disk is full (code 13 SQLITE_FULL)");

function startWithCorruptEntry(value = '{"kind":"no') {
  const storage = createMemoryStorage();
  storage.values.set(CORRUPT_KEY, value);
  return startOutbox({ storage });
}

describe("corrupt storage", () => {
  const entry = { ...buildSave("damaged"), queuedAt: 1, errorReason: null };

  it.each([
    ["truncated JSON", '{"kind":"no'],
    ["JSON null", "null"],
    ["another shape", "[1,2]"],
    [
      "no input, which must not be read as a deletion",
      JSON.stringify({ ...entry, input: undefined }),
    ],
    ["an invalid input", JSON.stringify({ ...entry, input: { id: "damaged" } })],
    ["an unknown kind", JSON.stringify({ ...entry, kind: "trip" })],
  ])("reports an entry with %s", async (_description, value) => {
    const { outbox } = await startWithCorruptEntry(value);

    expect(outbox.state).toMatchObject({ entries: [], corruptKeys: [CORRUPT_KEY] });
  });

  it("keeps the other entries", async () => {
    const { outbox, storage } = await startWithCorruptEntry();
    await outbox.enqueueWrite(buildSave("a"));

    const restarted = await startOutbox({ storage });

    expect(restarted.outbox.state.entries).toMatchObject([buildSave("a")]);
  });

  it("removes a corrupt entry on request", async () => {
    const { outbox, storage } = await startWithCorruptEntry();

    await outbox.removeCorruptEntries();

    expect(storage.values.size).toBe(0);
  });

  it("keeps a write that has replaced a corrupt entry", async () => {
    const { outbox, storage } = await startWithCorruptEntry();
    await outbox.enqueueWrite(buildSave("damaged"));

    await outbox.removeCorruptEntries();

    expect([...storage.values.keys()]).toEqual([CORRUPT_KEY]);
  });
});

describe("full storage", () => {
  it("rejects a write with storage-failed", async () => {
    const { outbox, storage } = await startOutbox();
    jest.spyOn(storage, "setItem").mockRejectedValue(DISK_FULL_ERROR);

    const result = outbox.enqueueWrite(buildSave("a"));

    await expect(result).rejects.toMatchObject({ reason: "storage-failed" });
  });

  it("keeps the previous entry when its replacement cannot be stored", async () => {
    const { outbox, storage } = await startOutbox();
    await outbox.enqueueWrite(buildSave("a", "first"));
    jest.spyOn(storage, "setItem").mockRejectedValue(DISK_FULL_ERROR);

    await Promise.allSettled([outbox.enqueueWrite(buildSave("a", "second"))]);

    expect(outbox.state.entries).toMatchObject([buildSave("a", "first")]);
  });

  it("shows a refusal that cannot be stored", async () => {
    const { outbox, sender, storage } = await startOutbox();
    await outbox.enqueueWrite(buildSave("a"));
    sender.sendWrite.mockRejectedValue(new ApiError("premium-required", "Lapsed"));
    jest.spyOn(storage, "setItem").mockRejectedValue(DISK_FULL_ERROR);
    jest.spyOn(console, "warn").mockImplementation();

    await outbox.flushEntries();

    expect(outbox.state.entries).toMatchObject([{ errorReason: "premium-required" }]);
  });
});
