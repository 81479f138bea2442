import { mergeEntries } from "@/outbox/mergeEntries";
import { buildDeletion, buildSave } from "@/test/support/outbox";

const RECORDS = [{ id: "a", text: "stored", createdAt: 5 }];
const PENDING = { queuedAt: 1, errorReason: null };

function applyInput(input: { id: string; text: string }, record?: { createdAt: number }) {
  return { ...input, createdAt: record?.createdAt ?? 0 };
}

it("adds a record that only the outbox has", () => {
  const entry = { ...buildSave("b"), ...PENDING };

  expect(mergeEntries(RECORDS, [entry], applyInput)).toMatchObject([
    { id: "a", entry: null },
    { id: "b", entry },
  ]);
});

it("applies an edit to the server's record", () => {
  const entry = { ...buildSave("a", "edited"), ...PENDING };

  expect(mergeEntries(RECORDS, [entry], applyInput)).toMatchObject([
    { text: "edited", createdAt: 5 },
  ]);
});

it("hides a record whose deletion is pending", () => {
  expect(mergeEntries(RECORDS, [{ ...buildDeletion("a"), ...PENDING }], applyInput)).toEqual([]);
});

it("shows a record whose deletion was refused", () => {
  const entry = { ...buildDeletion("a"), queuedAt: 1, errorReason: "premium-required" as const };

  expect(mergeEntries(RECORDS, [entry], applyInput)).toMatchObject([{ text: "stored", entry }]);
});
