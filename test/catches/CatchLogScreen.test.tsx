import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import type { PremiumStatus } from "@/domain/account/account";
import { type Catch, EMPTY_CONDITIONS } from "@/domain/catches/catch";
import { AIN_CONDITIONS, buildCatchHandlers } from "@/test/support/app/catchHandlers";
import { renderApp } from "@/test/support/app/renderApp";
import { buildCatch, CAUGHT_AT } from "@/test/support/catches";

const TROUT = buildCatch({ caughtAt: new Date(2024, 7, 6).getTime(), conditions: AIN_CONDITIONS });
const PIKE = buildCatch({ species: "Brochet", caughtAt: new Date(2025, 4, 1).getTime() });

function renderLog(catches: Catch[], path = "/catches", status: PremiumStatus = "premium") {
  return renderApp({ path, status, handlers: buildCatchHandlers(catches) });
}

describe("the list", () => {
  it("invites a user without catches to log one", async () => {
    await renderLog([]);

    expect(await screen.findByText("Log your first catch")).toBeVisible();
  });

  it("offers Premium to a free user", async () => {
    await renderLog([], "/catches", "free");

    expect(await screen.findByRole("button", { name: "See Premium" })).toBeVisible();
  });

  it("groups the catches by month, newest first", async () => {
    await renderLog([TROUT, PIKE]);

    const texts = await screen.findAllByText(/^(May 2025|August 2024|Pike|Brown trout)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      "May 2025",
      "Pike",
      "August 2024",
      "Brown trout",
    ]);
  });

  it("opens 2,000 catches offline after a restart", async () => {
    const catches = range(2000).map((index) =>
      buildCatch({
        species: `Fish ${index}`,
        caughtAt: CAUGHT_AT - index * 3_600_000,
        note: "é".repeat(500),
      }),
    );
    const { restartApp } = await renderLog(catches);
    await screen.findByText("Fish 0");

    await restartApp({ path: "/catches", isOnline: false });

    expect(await screen.findByText("2000")).toBeVisible();
  });
});

describe("the detail", () => {
  it.each([
    [{ stationCode: null }, /^No station was chosen/],
    [{ conditions: EMPTY_CONDITIONS }, /^No reading is available/],
    [
      { conditions: { ...EMPTY_CONDITIONS, isAwaitingReading: true } },
      /hasn't published a reading/,
    ],
  ])("says why a catch has no flow (case %#)", async (fields, expectedText) => {
    await renderLog([{ ...TROUT, conditions: EMPTY_CONDITIONS, ...fields }], `/catch/${TROUT.id}`);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("shows the catch on the map", async () => {
    await renderLog([TROUT], `/catch/${TROUT.id}`);

    expect(await screen.findByLabelText("Place of the catch")).toBeVisible();
  });

  it("says that an unknown catch is not found", async () => {
    await renderLog([TROUT], "/catch/unknown");

    expect(await screen.findByText("Catch not found")).toBeVisible();
  });
});

describe("after a lapse", () => {
  it.each(["Edit", "Delete this catch"])("hides the button %s", async (name) => {
    await renderLog([TROUT], `/catch/${TROUT.id}`, "lapsed");
    await screen.findByText(/^Your Premium has ended/);

    expect(screen.queryByRole("button", { name })).toBeNull();
  });

  it("exports the catches of the chosen year", async () => {
    const { services } = await renderLog([TROUT, PIKE], "/catches", "lapsed");

    fireEvent.press(await screen.findByRole("button", { name: "Export" }));
    fireEvent.press(await screen.findByText("2025"));

    await waitFor(() =>
      expect(services.sharing.shareCsvFile).toHaveBeenCalledWith(
        "amont-catches-2025.csv",
        expect.stringMatching(/Note\r\n01\/05\/2025;00:00;Pike;.*$/),
      ),
    );
  });
});
