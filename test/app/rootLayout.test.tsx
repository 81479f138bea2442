import { fireEvent, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";

import { renderApp } from "@/test/support/app/renderApp";
import { AIN } from "@/test/support/app/sampleData";

afterEach(() => jest.mocked(useLocales).mockReturnValue([{ languageCode: "en" }]));

it("offers 112 when a screen crashes", async () => {
  jest.spyOn(console, "error").mockImplementation();

  await renderApp({ handlers: { getStations: () => [AIN, null] } });

  expect(await screen.findByText("Something went wrong")).toBeVisible();
  expect(screen.getByText("Call 112")).toBeVisible();
});

it("leads from an unknown link to Stations", async () => {
  await renderApp({ path: "/unknown" });

  fireEvent.press(await screen.findByText("Go to Stations"));

  expect(await screen.findByText("L'Ain")).toBeVisible();
});

it.each([
  [["de", "fr", "en"], "41,8 m³/s"],
  [["de"], "41.8 m³/s"],
])("with the phone's languages %j shows %s", async (languageCodes, expectedText) => {
  jest.mocked(useLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  await renderApp();

  expect(await screen.findByText(expectedText)).toBeVisible();
});
