import AsyncStorage from "@react-native-async-storage/async-storage";

import { readChunkedText, removeChunkedText, writeChunkedText } from "@/storage/chunkedText";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(() => AsyncStorage.clear());

async function listStoredValues() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);
}

it.each([1, 499_999, 500_000, 500_001, 1_200_000])("reads back %d characters", async (length) => {
  await writeChunkedText("key", "x".repeat(length));

  expect(await readChunkedText("key")).toHaveLength(length);
});

it("stores no value above 2 MB", async () => {
  await writeChunkedText("key", "€".repeat(1_200_000));

  const byteCounts = (await listStoredValues()).map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

it("splits no surrogate pair", async () => {
  await writeChunkedText("key", `x${"🐟".repeat(300_000)}`);

  expect((await listStoredValues()).map((value) => value.isWellFormed())).toEqual([true, true]);
});

it("replaces a long text with a short one", async () => {
  await writeChunkedText("key", "x".repeat(1_200_000));

  await writeChunkedText("key", "short");

  expect(await readChunkedText("key")).toBe("short");
});

it("removes every chunk of one key only", async () => {
  await writeChunkedText("key", "x".repeat(600_000));
  await writeChunkedText("other:key", "x".repeat(600_000));

  await removeChunkedText("key");

  expect(await AsyncStorage.getAllKeys()).toEqual(["other:key", "chunk:1:other:key"]);
});
