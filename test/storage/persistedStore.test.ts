import AsyncStorage from "@react-native-async-storage/async-storage";
import { number, object } from "yup";

import { createPersistedStore, restoreStores } from "@/storage/persistedStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const schema = object({ count: number().default(0) });

it("restores a store that exists before the storage is read", async () => {
  await AsyncStorage.setItem("store:early", '{"count":3}');
  const store = createPersistedStore("early", schema);

  await restoreStores();

  expect(store.count).toBe(3);
});

it("restores a store that is created after the storage is read", async () => {
  await AsyncStorage.setItem("store:late", '{"count":3}');
  await restoreStores();

  expect(createPersistedStore("late", schema).count).toBe(3);
});

it("uses the defaults when the stored value is corrupt", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await AsyncStorage.setItem("store:corrupt", '{"count":');
  await restoreStores();

  expect(createPersistedStore("corrupt", schema).count).toBe(0);
});
