import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { listMapPoints } from "@/test/support/app/fakeMapView";
import { createUser, launchApp, runCommand } from "@/test/support/app/launchApp";
import { buildCatchInput } from "@/test/support/catches";

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

function openTab(path: "/catches" | "/map") {
  return act(async () => router.navigate(path));
}

async function createUserWithCatch() {
  const user = await createUser("premium");
  await user.call("saveCatch", buildCatchInput({ species: "Grayling" }));
  return user;
}

it("check 10: shows flow, temperature and pressure for a catch added near a station", async () => {
  await launchApp({ user: await createUser("premium"), path: "/catches" });

  await pressButton("Log a catch");
  await pressButton("Brown trout");
  await pressButton("Camera");
  await screen.findByText("Photos · 1/4");
  await screen.findByRole("radio", { name: /Pont-d'Ain/, checked: true });
  await pressButton("Save");
  fireEvent.press(await screen.findByText(/^L'Ain · /));

  await screen.findByText("Pressure");
  expect(screen.getByText(/^[\d.]+ m³\/s$/)).toBeVisible();
  expect(screen.getByText(/^−?\d+ °C$/)).toBeVisible();
  expect(screen.getByText(/^\d+ hPa$/)).toBeVisible();
});

it("check 10: removes a deleted catch from the list, the map and the server", async () => {
  const user = await createUserWithCatch();
  await launchApp({ user, path: "/map" });
  await waitFor(() => expect(listMapPoints("catches")).toHaveLength(1));
  await openTab("/catches");

  fireEvent.press(await screen.findByText("Grayling"));
  await pressButton("Delete this catch");

  expect(await screen.findByText("Log your first catch")).toBeVisible();
  await openTab("/map");
  await waitFor(() => expect(listMapPoints("catches")).toEqual([]));
  await waitFor(async () => {
    const { changes } = await user.call("listCatchChanges", { afterRevision: 0 });
    expect(changes).toMatchObject([{ record: null }]);
  });
});

it("check 11: shows existing catches but allows no new one after premium expires", async () => {
  const user = await createUserWithCatch();
  await runCommand("expire", user.email);

  await launchApp({ user, path: "/catches" });

  expect(await screen.findByText("Grayling")).toBeVisible();
  expect(screen.getByRole("button", { name: "Add a catch" })).toBeDisabled();
});
