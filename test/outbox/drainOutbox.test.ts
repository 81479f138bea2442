import { ApiError } from "@/domain/api/ApiError";
import { drainOutbox } from "@/outbox/drainOutbox";
import { buildSave, startOutbox } from "@/test/support/outbox";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startDrainingDuringOutage() {
  const { outbox, sender } = await startOutbox();
  const controller = new AbortController();
  sender.sendWrite.mockRejectedValue(new ApiError("service-unavailable", "Down"));
  await outbox.enqueueWrite(buildSave("a"));
  void drainOutbox(outbox, controller.signal);
  return { outbox, sender, controller };
}

it("doubles the delay between attempts", async () => {
  const { sender } = await startDrainingDuringOutage();

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

  expect(sender.sendWrite).toHaveBeenCalledTimes(4);
});

it("sends within 2 minutes of the end of a long outage", async () => {
  const { outbox, sender } = await startDrainingDuringOutage();
  await jest.advanceTimersByTimeAsync(3_600_000);

  sender.sendWrite.mockResolvedValue(undefined);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(outbox.state.entries).toEqual([]);
});

it("leaves no timer once aborted", async () => {
  const { controller } = await startDrainingDuringOutage();
  await jest.advanceTimersByTimeAsync(1_000);

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
