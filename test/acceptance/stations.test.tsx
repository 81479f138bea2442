import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { launchApp } from "@/test/support/app/launchApp";

it("check 1: finds a river's stations and their flow without an account", async () => {
  await launchApp();

  fireEvent.changeText(await screen.findByRole("searchbox"), "orb");

  expect(
    await screen.findByRole("button", { name: /^L'Orb, Bédarieux.*, [\d.]+\sm³\/s/ }),
  ).toBeVisible();
  await waitFor(() => expect(screen.queryByText("L'Ain")).toBeNull());
});
