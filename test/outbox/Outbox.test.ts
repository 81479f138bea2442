import { ApiError } from "@/domain/api/ApiError";
import { buildDeletion, buildSave, startOutbox } from "@/test/support/outbox";

async function startWithRefusedEntry() {
  const started = await startOutbox();
  started.sender.sendWrite.mockRejectedValueOnce(new ApiError("premium-required", "Lapsed"));
  await started.outbox.enqueueWrite(buildSave("a"));
  await started.outbox.flushEntries();
  return started;
}

describe("queueing", () => {
  it("keeps only the latest write to a record", async () => {
    const { outbox } = await startOutbox();

    await Promise.all([
      outbox.enqueueWrite(buildSave("a")),
      outbox.enqueueWrite(buildDeletion("a")),
    ]);

    expect(outbox.state.entries).toMatchObject([buildDeletion("a")]);
  });

  it("restores an entry after a restart", async () => {
    const { outbox, storage } = await startOutbox();
    await outbox.enqueueWrite(buildSave("a"));

    const restarted = await startOutbox({ storage });

    expect(restarted.outbox.state.entries).toMatchObject([buildSave("a")]);
  });

  it("hides an entry from another account", async () => {
    const { outbox, storage } = await startOutbox();
    await outbox.enqueueWrite(buildSave("a"));

    const other = await startOutbox({ storage, userId: "user-2" });

    expect(other.outbox.state.entries).toEqual([]);
  });

  it("releases the files of a replaced input", async () => {
    const { outbox, sender } = await startOutbox();
    const [first, second] = [buildSave("a", "first"), buildSave("a", "second")];
    await outbox.enqueueWrite(first);

    await outbox.enqueueWrite(second);

    expect(sender.releaseInput.mock.calls).toEqual([[first.input, second.input]]);
  });

  it("rejects a kind that has no sender", async () => {
    const { outbox } = await startOutbox();

    const result = outbox.enqueueWrite({ ...buildSave("a"), kind: "trip" });

    await expect(result).rejects.toThrow("No sender is registered for kind trip");
  });
});

describe("sending", () => {
  it("removes a sent entry from storage", async () => {
    const { outbox, storage } = await startOutbox();
    await outbox.enqueueWrite(buildSave("a"));

    await outbox.flushEntries();

    expect(storage.values.size).toBe(0);
  });

  it("sends an entry once when two flushes overlap", async () => {
    const { outbox, sender } = await startOutbox();
    await outbox.enqueueWrite(buildSave("a"));

    await Promise.all([outbox.flushEntries(), outbox.flushEntries()]);

    expect(sender.sendWrite).toHaveBeenCalledTimes(1);
  });

  it("sends no second write to a record whose first is in flight", async () => {
    const { outbox, sender } = await startOutbox();
    sender.sendWrite.mockReturnValueOnce(new Promise(() => undefined));
    await outbox.enqueueWrite(buildSave("a"));
    void outbox.flushEntries();
    await outbox.enqueueWrite(buildDeletion("a"));

    await outbox.flushEntries();

    expect(sender.sendWrite.mock.calls).toMatchObject([[buildSave("a")]]);
  });

  it("sends a write that replaced an entry in flight", async () => {
    const { outbox, sender } = await startOutbox();
    sender.sendWrite.mockImplementationOnce(() => outbox.enqueueWrite(buildSave("a", "second")));
    await outbox.enqueueWrite(buildSave("a", "first"));

    await outbox.flushEntries();

    expect(sender.sendWrite.mock.lastCall).toMatchObject([buildSave("a", "second")]);
  });

  it("restores after a restart a write that replaced an entry in flight", async () => {
    const { outbox, sender, storage } = await startOutbox();
    const controller = new AbortController();
    sender.sendWrite.mockImplementationOnce(async () => {
      await outbox.enqueueWrite(buildSave("a", "second"));
      controller.abort();
    });
    await outbox.enqueueWrite(buildSave("a", "first"));
    await outbox.flushEntries(controller.signal);

    const restarted = await startOutbox({ storage });

    expect(restarted.outbox.state.entries).toMatchObject([buildSave("a", "second")]);
  });

  it.each(["network", "service-unavailable", "internal", "unauthenticated"] as const)(
    "sends again after a failure with reason %s",
    async (reason) => {
      const { outbox, sender } = await startOutbox();
      sender.sendWrite.mockRejectedValueOnce(new ApiError(reason, "Failed"));
      await outbox.enqueueWrite(buildSave("a"));
      await outbox.flushEntries();

      await outbox.flushEntries();

      expect(sender.sendWrite).toHaveBeenCalledTimes(2);
    },
  );

  it.each(["service-unavailable", "premium-required"] as const)(
    "sends the other records after a failure with reason %s",
    async (reason) => {
      const { outbox, sender } = await startOutbox();
      sender.sendWrite.mockRejectedValueOnce(new ApiError(reason, "Failed"));
      await outbox.enqueueWrite(buildSave("a"));
      await outbox.enqueueWrite(buildSave("b"));

      await outbox.flushEntries();

      expect(outbox.state.entries).toMatchObject([{ recordId: "b", errorReason: reason }]);
    },
  );

  it("sends nothing more once the signal has aborted", async () => {
    const { outbox, sender } = await startOutbox();
    const controller = new AbortController();
    sender.sendWrite.mockImplementationOnce(async () => controller.abort());
    await outbox.enqueueWrite(buildSave("a"));
    await outbox.enqueueWrite(buildSave("b"));

    await outbox.flushEntries(controller.signal);

    expect(sender.sendWrite).toHaveBeenCalledTimes(1);
  });
});

describe("a refused entry", () => {
  it("is not sent again by a flush", async () => {
    const { outbox, sender } = await startWithRefusedEntry();

    await outbox.flushEntries();

    expect(sender.sendWrite).toHaveBeenCalledTimes(1);
  });

  it("keeps its reason after a restart", async () => {
    const { storage } = await startWithRefusedEntry();

    const { outbox } = await startOutbox({ storage });

    expect(outbox.state.entries).toMatchObject([{ errorReason: "premium-required" }]);
  });

  it("is sent after a retry", async () => {
    const { outbox } = await startWithRefusedEntry();

    await outbox.retryEntry(outbox.state.entries[0]);
    await outbox.flushEntries();

    expect(outbox.state.entries).toEqual([]);
  });

  it("releases its files when discarded", async () => {
    const { outbox, sender } = await startWithRefusedEntry();

    await outbox.removeEntry(outbox.state.entries[0]);

    expect(sender.releaseInput.mock.calls).toEqual([[buildSave("a").input, null]]);
  });
});

it("removes all entries after they have been unloaded", async () => {
  const { outbox, storage } = await startOutbox();
  await outbox.enqueueWrite(buildSave("a"));
  outbox.unloadEntries();

  await outbox.removeAllEntries();

  expect(storage.values.size).toBe(0);
});

it("removes all entries of one account only", async () => {
  const { outbox, storage } = await startOutbox();
  const other = await startOutbox({ storage, userId: "user-2" });
  await outbox.enqueueWrite(buildSave("a"));
  await other.outbox.enqueueWrite(buildSave("b"));

  await outbox.removeAllEntries();

  expect([...storage.values.keys()]).toEqual(["outbox:user-2:note:b"]);
});
