jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "@react-native-community/netinfo",
  () => jest.requireActual("@/test/support/app/fakeNetwork").netInfoModule,
);
jest.mock(
  "expo-location",
  () => jest.requireActual("@/test/support/app/fakeLocation").locationModule,
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("expo-localization", () => ({
  useLocales: jest.fn(() => [{ languageCode: "en" }]),
  useCalendars: () => [{ timeZone: "Europe/Paris" }],
  getCalendars: () => [{ timeZone: "Europe/Paris" }],
}));

// The `jestSetup` that FlashList ships imports a component that the package no longer exports.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
// expo-router's test library installs Reanimated's mock, which lacks hooks that the list of
// favourites calls. Reanimated itself runs under Jest.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
