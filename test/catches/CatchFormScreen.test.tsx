import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { buildCatchHandlers } from "@/test/support/app/catchHandlers";
import { findMap } from "@/test/support/app/fakeMapView";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, SAONE } from "@/test/support/app/sampleData";
import { buildCatch } from "@/test/support/catches";

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function openForm(location = {}) {
  const app = await renderApp({
    path: "/catch/new",
    status: "premium",
    handlers: buildCatchHandlers(),
    location,
  });
  await pressButton("Pike");
  return app;
}

async function openLocatedForm() {
  const app = await openForm();
  await screen.findByRole("radio", { name: /L'Ain/, checked: true });
  return app;
}

async function saveForm(app) {
  await pressButton("Save");
  await waitFor(() => expect(app.listInputs("saveCatch")).not.toEqual([]));
  return app.listInputs("saveCatch")[0];
}

it("saves a catch at the phone's position with the nearest station", async () => {
  const app = await openLocatedForm();

  fireEvent.changeText(screen.getByLabelText("Length"), "71,5");

  expect(await saveForm(app)).toMatchObject({
    species: "Pike",
    lengthCm: 71.5,
    lat: 46.04812,
    stationCode: AIN.code,
  });
});

it("saves the station that the user chose", async () => {
  const app = await openLocatedForm();

  fireEvent.press(screen.getByRole("radio", { name: /La Saône/ }));

  expect(await saveForm(app)).toMatchObject({ stationCode: SAONE.code });
});

it("preselects no station beyond 30 km", async () => {
  await openForm({ position: { lat: 44, lon: 1 } });

  expect(await screen.findByRole("radio", { name: "No station" })).toBeChecked();
});

it("uploads a photo from the camera before the catch", async () => {
  const app = await openLocatedForm();
  await pressButton("Camera");
  await screen.findByText("Photos · 1/4");

  const { photoIds } = await saveForm(app);

  expect(app.listInputs("uploadPhoto")).toMatchObject([{ id: photoIds[0] }]);
});

it("keeps an earlier photo when the system destroys the app during a capture", async () => {
  const app = await openLocatedForm();
  const { photos } = app.services;
  await pressButton("Library");
  await screen.findByText("Photos · 1/4");
  photos.takePhoto.mockReturnValue(new Promise(() => undefined));
  await pressButton("Camera");
  await waitFor(() => expect(photos.takePhoto).toHaveBeenCalled());

  await app.restartApp();

  await screen.findByText("Photos · 1/4");
  expect(photos.listPhotoIds()).toHaveLength(1);
});

it("offers no fifth photo", async () => {
  const { services } = await openLocatedForm();
  services.photos.pickPhotos.mockImplementation(async (maxCount) =>
    range(maxCount).map(services.photos.addPhoto),
  );

  await pressButton("Library");
  await screen.findByText("Photos · 4/4");

  expect(screen.queryByRole("button", { name: /Camera|Library/ })).toBeNull();
});

it("refuses a time in the future", async () => {
  await openLocatedForm();

  fireEvent(screen.getByLabelText("Time"), "change", new Date(Date.now() + 3_600_000));

  expect(await screen.findByText(/^This time is in the future/)).toBeVisible();
});

it("edits a catch without changing its time, position or station", async () => {
  const record = buildCatch({ stationCode: SAONE.code });
  const { id, caughtAt, lat, stationCode } = record;
  const app = await renderApp({
    path: `/catch/${id}/edit`,
    status: "premium",
    handlers: buildCatchHandlers([record]),
  });

  fireEvent.changeText(await screen.findByLabelText("Note"), "Released");

  expect(await saveForm(app)).toMatchObject({ id, caughtAt, lat, stationCode, note: "Released" });
});

it("asks before discarding a started catch", async () => {
  const { services } = await openLocatedForm();

  await pressButton("Close");

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Discard your changes?" }),
  );
});

describe("with location denied", () => {
  it("asks for the place on save", async () => {
    await openForm({ permission: "denied" });

    await pressButton("Save");

    expect(await screen.findByText("To save, check: place")).toBeVisible();
  });

  it("saves a pin placed by hand", async () => {
    const app = await openForm({ permission: "denied" });

    await pressButton("Place the pin");
    fireEvent(await findMap(), "press", { lat: 45.95, lon: 4.78 });
    await pressButton("Use this place");

    expect(await saveForm(app)).toMatchObject({ lat: 45.95, lon: 4.78, stationCode: SAONE.code });
  });

  it("places the pin at a station found by name", async () => {
    const app = await openForm({ permission: "denied" });

    await pressButton("Place the pin");
    fireEvent.changeText(await screen.findByRole("searchbox"), "trevoux");
    await pressButton("La Saône");
    await pressButton("Use this place");

    expect(await saveForm(app)).toMatchObject({ lat: SAONE.lat, lon: SAONE.lon });
  });
});
