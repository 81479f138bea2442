import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { DEV_POSITION } from "@/dev/backend/config";
import { ApiError } from "@/domain/api/ApiError";
import { findMap, getMapProps } from "@/test/support/app/fakeMapView";
import { renderApp } from "@/test/support/app/renderApp";

/** Nearer to the user than `OLD_BRIDGE`. */
const FORD_POSITION = { lat: 46.06, lon: 5.35 };
const OLD_BRIDGE = { id: randomUUID(), label: "Old bridge", lat: 46.0305, lon: 5.3215 };

async function renderMapTab(status: "premium" | "lapsed" = "premium") {
  const handlers = {
    listExitPoints: () => [{ ...OLD_BRIDGE, createdAt: 0 }],
    saveExitPoint: (input) => ({ ...input, createdAt: 1 }),
    deleteExitPoint: () => null,
  };
  const app = await renderApp({ path: "/map", status, handlers });
  await screen.findByText(/^Nearest exit/);
  return app;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

async function submitLabel(label: string) {
  fireEvent.changeText(await screen.findByLabelText("Label"), label);
  await pressButton("Save");
}

async function addExitPoint(label: string) {
  fireEvent(await findMap(), "longPress", FORD_POSITION);
  await submitLabel(label);
}

describe("adding", () => {
  it("saves the position of a long press", async () => {
    const app = await renderMapTab();

    await addExitPoint(" Ford ");

    const expected = [{ ...FORD_POSITION, id: expect.any(String), label: "Ford" }];
    await waitFor(() => expect(app.listInputs("saveExitPoint")).toEqual(expected));
  });

  it("saves the phone's position without a gesture", async () => {
    const app = await renderMapTab();

    await pressButton("Add an exit point here");
    await submitLabel("Ford");

    await waitFor(() => expect(app.listInputs("saveExitPoint")).toMatchObject([DEV_POSITION]));
  });

  it("ignores a second tap on Save", async () => {
    const app = await renderMapTab();
    await addExitPoint("Ford");

    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    await screen.findByLabelText("Exit point: Ford");
    expect(app.getPathname()).toBe("/map");
  });

  it("cannot save while the phone has no position", async () => {
    await renderApp({ path: "/exit-point", status: "premium", location: { position: null } });
    await screen.findByText(/You can also press and hold the map/);

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it.each([" ", "a".repeat(41)])("refuses the label %j", async (label) => {
    await renderMapTab();

    await addExitPoint(label);

    expect(await screen.findByText("Enter a label of 1 to 40 characters.")).toBeVisible();
  });

  it("keeps the label when the phone's storage is full", async () => {
    await renderMapTab();
    fireEvent(await findMap(), "longPress", FORD_POSITION);
    await screen.findByLabelText("Label");

    await jest.mocked(AsyncStorage.setItem).withImplementation(
      () => Promise.reject(new Error("database or disk is full")),
      async () => {
        await submitLabel("Ford");
        await screen.findByText(/^Your phone has no storage left/);
      },
    );

    expect(screen.getByDisplayValue("Ford")).toBeVisible();
  });

  it("opens one sheet for a double tap", async () => {
    const app = await renderMapTab();
    const addButton = await screen.findByRole("button", { name: "Add an exit point here" });
    fireEvent.press(addButton);
    fireEvent.press(addButton);

    await pressButton("Close");

    await waitFor(() => expect(app.getPathname()).toBe("/map"));
  });

  it("asks before discarding a typed label", async () => {
    const { services } = await renderMapTab();
    fireEvent(await findMap(), "longPress", FORD_POSITION);
    fireEvent.changeText(await screen.findByLabelText("Label"), "Ford");

    await pressButton("Close");

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Discard your changes?" }),
    );
  });
});

describe("editing", () => {
  it("renames an exit point without moving it", async () => {
    const app = await renderMapTab();

    await pressButton("Exit point: Old bridge");
    await submitLabel("New bridge");

    const expected = [{ ...OLD_BRIDGE, label: "New bridge" }];
    await waitFor(() => expect(app.listInputs("saveExitPoint")).toEqual(expected));
  });

  it("deletes an exit point after confirmation", async () => {
    const app = await renderMapTab();

    await pressButton("Exit point: Old bridge");
    await pressButton("Delete");

    await waitFor(() => expect(app.listInputs("deleteExitPoint")).toEqual([{ id: OLD_BRIDGE.id }]));
  });

  it("is read-only after a lapse", async () => {
    await renderMapTab("lapsed");

    await pressButton("Exit point: Old bridge");

    expect(await screen.findByText("46.03050° N, 5.32150° E")).toBeVisible();
    expect(screen.queryByRole("button", { name: /^(Save|Delete)$/ })).toBeNull();
  });
});

describe("offline", () => {
  it("shows a new exit point after a restart", async () => {
    const app = await renderMapTab();
    await app.setOnline(false);
    await addExitPoint("Ford");
    await screen.findByText("Waiting for a connection");

    await app.restartApp({ path: "/map", isOnline: false });

    expect(await screen.findByLabelText("Exit point: Ford")).toBeVisible();
  });

  it("sends only the last label on reconnection", async () => {
    const app = await renderMapTab();
    await app.setOnline(false);
    await addExitPoint("Ford");
    await pressButton("Exit point: Ford");
    await submitLabel("Weir");
    await screen.findByLabelText("Exit point: Weir");

    await app.setOnline(true);

    await waitFor(() => expect(app.listInputs("saveExitPoint")).toMatchObject([{ label: "Weir" }]));
  });

  it("removes a deleted exit point at once", async () => {
    const app = await renderMapTab();
    await app.setOnline(false);

    await pressButton("Exit point: Old bridge");
    await pressButton("Delete");

    expect(await screen.findByText("No exit point yet")).toBeVisible();
  });
});

it("gives the server's reason for refusing an exit point", async () => {
  const app = await renderMapTab();
  app.handlers.saveExitPoint = () => Promise.reject(new ApiError("limit-reached", "Too many"));
  await addExitPoint("Ford");

  await pressButton("Exit point: Ford");

  expect(await screen.findByText(/^You have reached the maximum/)).toBeVisible();
});

it("centres the map on an exit point chosen in the list", async () => {
  await renderMapTab();
  fireEvent.press(screen.getByText(/^Nearest exit/));

  await pressButton("Show Old bridge on the map");

  const expected = { lat: OLD_BRIDGE.lat, lon: OLD_BRIDGE.lon };
  await waitFor(() => expect(getMapProps().camera.center).toEqual(expected));
});
