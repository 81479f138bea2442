import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { ApiError, type ApiErrorReason } from "@/domain/api/ApiError";
import { buildFavourite } from "@/test/support/app/favourites";
import { pressButton } from "@/test/support/app/formActions";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, buildAccount } from "@/test/support/app/sampleData";

const RECEIPT = "receipt-1";
const ACTIVE_TEXT = "Premium is active on your account.";

afterEach(() => jest.spyOn(Date, "now").mockRestore());

async function renderPaywall(options: Parameters<typeof renderApp>[0] = {}) {
  const billing = {
    setUserId: jest.fn(),
    getPlans: async () => [
      { id: "yearly", period: "year", priceLabel: "€19.99" },
      { id: "monthly", period: "month", priceLabel: "€2.99" },
    ],
    purchase: jest.fn().mockResolvedValue({ status: "purchased", receipt: RECEIPT }),
    restore: jest.fn().mockResolvedValue(RECEIPT),
    onEntitlementChange: jest.fn((_listener) => jest.fn()),
  };
  const app = await renderApp({
    path: "/paywall",
    status: "free",
    services: { billing },
    ...options,
    handlers: { verifyPurchase: grantPremium, ...options.handlers },
  });

  function grantPremium() {
    app.handlers.getAccount = () => buildAccount("premium");
    return buildAccount("premium");
  }
  function reportReceipt() {
    const [listener] = billing.onEntitlementChange.mock.lastCall;
    return act(async () => listener(RECEIPT));
  }
  return { ...app, billing, grantPremium, reportReceipt };
}

function createRefusal(reason: ApiErrorReason) {
  return () => Promise.reject(new ApiError(reason, "Refused by the test"));
}

describe("plans", () => {
  it("states the renewal terms of the selected plan", async () => {
    await renderPaywall();

    fireEvent.press(await screen.findByRole("radio", { name: "Monthly" }));

    expect(screen.getByText("Renews at €2.99 a month until you cancel.")).toBeVisible();
  });

  it("says that subscriptions are unavailable without a billing vendor", async () => {
    await renderApp({ path: "/paywall", status: "free" });

    expect(await screen.findByText(/Subscriptions are unavailable/)).toBeVisible();
  });

  it("offers none to a premium user", async () => {
    await renderPaywall({ status: "premium" });
    await screen.findByText(ACTIVE_TEXT);

    expect(screen.queryByText("Subscribe")).toBeNull();
  });
});

describe("purchase", () => {
  it("buys the selected plan once, even on a double tap", async () => {
    const { billing } = await renderPaywall();
    fireEvent.press(await screen.findByRole("radio", { name: "Monthly" }));

    fireEvent.press(screen.getByText("Subscribe"));
    fireEvent.press(screen.getByText("Subscribe"));

    await screen.findByText("Premium is active. Tight lines!");
    expect(billing.purchase.mock.calls).toEqual([["monthly"]]);
  });

  it("closes the Paywall once the server has verified the receipt", async () => {
    const app = await renderPaywall();

    await pressButton("Subscribe");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
    expect(app.listInputs("verifyPurchase")).toEqual([{ receipt: RECEIPT }]);
  });

  it.each([
    ["cancelled", /You have not been charged/],
    ["refused", /The store refused the payment/],
    ["pending", /waiting for approval/],
  ])("explains a %s purchase", async (status, expected) => {
    const { billing } = await renderPaywall();
    billing.purchase.mockResolvedValue({ status });

    await pressButton("Subscribe");

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it("activates a paid purchase after a server failure without a second payment", async () => {
    const app = await renderPaywall({ handlers: { verifyPurchase: createRefusal("internal") } });
    await pressButton("Subscribe");
    await screen.findByText(/couldn't confirm it yet/);
    app.handlers.verifyPurchase = app.grantPremium;

    await pressButton("Activate Premium");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
    expect(app.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it("asks a signed-out user to sign in first", async () => {
    const app = await renderPaywall({ status: undefined });

    await pressButton("Subscribe");

    expect(app.getPathname()).toBe("/sign-in");
  });
});

describe("restore", () => {
  it("closes the Paywall for an active subscription", async () => {
    const app = await renderPaywall();

    await pressButton("Restore purchases");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
  });

  it("says when there is nothing to restore", async () => {
    const { billing } = await renderPaywall();
    billing.restore.mockResolvedValue(null);

    await pressButton("Restore purchases");

    expect(await screen.findByText("No purchase to restore was found.")).toBeVisible();
  });

  it.each([
    [
      "has ended",
      () => ({ ...buildAccount("lapsed"), isPremium: false }),
      /subscription has ended/,
    ],
    ["is another account's", createRefusal("invalid-receipt"), /confirmed for your account/],
  ])("says when the subscription %s", async (_name, verifyPurchase, expected) => {
    await renderPaywall({ handlers: { verifyPurchase } });

    await pressButton("Restore purchases");

    expect(await screen.findByText(expected)).toBeVisible();
  });
});

describe("entitlement", () => {
  it("unlocks when the store reports a receipt", async () => {
    const app = await renderPaywall();

    await app.reportReceipt();

    expect(await screen.findByText(ACTIVE_TEXT)).toBeVisible();
  });

  it("ignores an account response that predates the purchase", async () => {
    let resolveRequest;
    const getAccount = () => new Promise((resolve) => (resolveRequest = resolve));
    const app = await renderPaywall({ path: "/settings", handlers: { getAccount } });
    await app.reportReceipt();
    await screen.findByText(/^Active until/);

    resolveRequest(buildAccount("free"));

    await pressButton("Amont Premium");
    expect(await screen.findByText(ACTIVE_TEXT)).toBeVisible();
  });

  it("verifies on reconnection a receipt that was reported offline", async () => {
    const app = await renderPaywall();
    await app.setOnline(false);
    await app.reportReceipt();

    await app.setOnline(true);

    expect(await screen.findByText(ACTIVE_TEXT)).toBeVisible();
  });

  it("loads the weather of the favourites as soon as premium starts", async () => {
    const listFavourites = () => [{ ...buildFavourite(AIN), weather: null }];
    const app = await renderPaywall({ path: "/favourites", handlers: { listFavourites } });
    await screen.findByText("1 of 3 free favourites");
    app.handlers.listFavourites = () => [buildFavourite(AIN)];

    await app.reportReceipt();

    expect(await screen.findByText(/1016\shPa/)).toBeVisible();
  });

  it("holds after an offline start", async () => {
    const app = await renderPaywall({ status: "premium" });
    await screen.findByText(ACTIVE_TEXT);

    await app.restartApp({ path: "/paywall", isOnline: false });

    expect(await screen.findByText(ACTIVE_TEXT)).toBeVisible();
  });

  it("ends offline once premiumUntil has passed", async () => {
    const app = await renderPaywall({ status: "premium" });
    await screen.findByText(ACTIVE_TEXT);
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 31 * millisecondsInDay);

    await app.restartApp({ path: "/paywall", isOnline: false });

    expect(await screen.findByText("Subscribe")).toBeVisible();
  });

  it("detaches the store from the account at sign-out", async () => {
    const app = await renderPaywall();

    await act(() => app.services.auth.setUser(null));

    await waitFor(() => expect(app.billing.setUserId).toHaveBeenLastCalledWith(null));
  });
});

it("does not open for a premium user who taps a locked range before the account has loaded", async () => {
  let resolveAccount;
  const getAccount = () => new Promise((resolve) => (resolveAccount = resolve));
  await renderApp({ path: `/station/${AIN.code}`, status: "premium", handlers: { getAccount } });
  fireEvent.press(await screen.findByRole("radio", { name: "30 d" }));

  await act(async () => resolveAccount(buildAccount("premium")));

  expect(await screen.findByLabelText(/^Last 30 days/)).toBeVisible();
});
