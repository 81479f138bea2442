import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { PremiumStatus } from "@/domain/account/account";
import { ApiError } from "@/domain/api/ApiError";
import type { Station } from "@/domain/stations/station";
import { createFavouriteHandlers, ORB } from "@/test/support/app/favourites";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, SAONE, SEINE } from "@/test/support/app/sampleData";

function renderFavourites(stations: Station[], status: PremiumStatus = "premium") {
  return renderApp({ path: "/favourites", status, handlers: createFavouriteHandlers(stations) });
}

function findCard({ river }: Station) {
  return screen.findByRole("button", { name: river });
}

function listRivers() {
  return screen.getAllByText(/^(L'Ain|La Saône|La Seine)$/).map(({ props }) => props.children);
}

function performAction(card, actionName: string) {
  fireEvent(card, "accessibilityAction", { nativeEvent: { actionName } });
}

function refuseRequest(): never {
  throw new ApiError("rate-limited", "Refused by the test");
}

describe("a card", () => {
  it.each([
    ["the flow", AIN, /41\.8\sm³\/s/],
    ["the trend", AIN, /Rising/],
    ["the age of the reading", AIN, /12 min ago/],
    ["the weather as an average", AIN, /17\s°C · 1016\shPa \(avg\.\)/],
    ["the height of a station without flow", SAONE, /1\.84\sm(?!³)/],
    ["that an old reading is stale", SEINE, /5 h ago.*Stale/],
    ["that a station has no reading", ORB, /No reading in this period/],
  ])("shows %s", async (_name, station, expected) => {
    await renderFavourites([station]);
    const card = await findCard(station);

    await waitFor(() => expect(card).toHaveTextContent(expected));
  });

  it("describes its chart to screen readers", async () => {
    await renderFavourites([AIN]);

    expect(await screen.findByLabelText(/^Flow chart\. Lowest 20\.0/)).toBeVisible();
  });

  it("hides cached weather after a lapse", async () => {
    await renderFavourites([AIN], "lapsed");
    await screen.findByText(/You keep your favourites/);

    expect(await findCard(AIN)).not.toHaveTextContent(/hPa/);
  });

  it("opens its station", async () => {
    const app = await renderFavourites([AIN]);

    fireEvent.press(await findCard(AIN));

    expect(app.getPathname()).toBe(`/station/${AIN.code}`);
  });
});

describe("reordering", () => {
  it("sends the order after a drag", async () => {
    const app = await renderFavourites([AIN, SAONE, SEINE]);

    fireEvent(await findCard(AIN), "reorder", { from: 0, to: 2 });

    await waitFor(() =>
      expect(app.listInputs("reorderFavourites")).toEqual([
        { stationCodes: [SAONE.code, SEINE.code, AIN.code] },
      ]),
    );
  });

  it("moves a card by a screen reader action before the server answers", async () => {
    const app = await renderFavourites([AIN, SAONE]);
    app.handlers.reorderFavourites = () => new Promise(() => undefined);

    performAction(await findCard(SAONE), "moveUp");

    await waitFor(() => expect(listRivers()).toEqual(["La Saône", "L'Ain"]));
  });

  it("offers the first card no move up", async () => {
    await renderFavourites([AIN, SAONE]);

    expect(await findCard(AIN)).toHaveProp("accessibilityActions", [
      { name: "moveDown", label: "Move down" },
    ]);
  });

  it("restores the order when the request fails", async () => {
    const app = await renderFavourites([AIN, SAONE]);
    const card = await findCard(AIN);
    await app.setOnline(false);

    performAction(card, "moveDown");

    await screen.findByText(/Amont can't be reached/);
    await waitFor(() => expect(listRivers()).toEqual(["L'Ain", "La Saône"]));
  });
});

describe("without cards", () => {
  it("leads from the empty state to Stations", async () => {
    const app = await renderFavourites([]);
    await screen.findByText("No favourites yet");

    fireEvent.press(screen.getByRole("button", { name: "Browse stations" }));

    expect(app.getPathname()).toBe("/");
  });

  it("leads a signed-out user to Sign-in", async () => {
    const app = await renderApp({ path: "/favourites" });

    fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));

    expect(app.getPathname()).toBe("/sign-in");
  });

  it("loads the cards on a retry after a failure", async () => {
    const app = await renderApp({
      path: "/favourites",
      status: "free",
      handlers: { listFavourites: refuseRequest },
    });
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    Object.assign(app.handlers, createFavouriteHandlers([AIN]));

    fireEvent.press(retryButton);

    expect(await findCard(AIN)).toBeVisible();
  });
});

it("shows the cards after an offline start that follows a failed refresh", async () => {
  const app = await renderFavourites([AIN]);
  const card = await findCard(AIN);
  app.handlers.listFavourites = refuseRequest;
  fireEvent(card, "refresh");
  await screen.findByText(/Couldn't refresh/);

  await app.restartApp({ path: "/favourites", isOnline: false });

  expect(await findCard(AIN)).toHaveTextContent(/41\.8\sm³\/s.*12 min ago/);
});
