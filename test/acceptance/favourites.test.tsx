import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { TestUser } from "@/dev/seed/users";
import { createUser, launchApp } from "@/test/support/app/launchApp";

const THREE_CODES = [STATION_CODES.ain, STATION_CODES.orb, STATION_CODES.seine];
const FOURTH_CODE = STATION_CODES.heightOnly;

async function starFourthStation() {
  const user = await createUser("free");
  for (const stationCode of THREE_CODES) await user.call("addFavourite", { stationCode });
  await launchApp({ user, path: `/station/${FOURTH_CODE}` });
  fireEvent.press(await screen.findByRole("button", { name: "Add to favourites" }));
  return user;
}

async function listCodes(user: TestUser) {
  return (await user.call("listFavourites", null)).map(({ station }) => station.code);
}

it("check 2: opens the Paywall for a free user's fourth favourite and does not add it", async () => {
  const user = await starFourthStation();

  expect(await screen.findByRole("heading", { name: "Amont Premium" })).toBeVisible();
  expect(await listCodes(user)).toEqual(THREE_CODES);
});

it("adds the fourth favourite once the user has subscribed", async () => {
  const user = await starFourthStation();

  fireEvent.press(await screen.findByRole("button", { name: "Subscribe" }));

  await screen.findByRole("button", { name: "Remove from favourites" });
  await waitFor(async () => expect(await listCodes(user)).toEqual([...THREE_CODES, FOURTH_CODE]), {
    interval: 500,
  });
});
