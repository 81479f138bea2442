import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { catchKind } from "@/catches/catchKind";
import { ApiError, type ApiErrorReason } from "@/domain/api/ApiError";
import { outboxStore, queueDeletion, queueSave } from "@/outbox/outboxStore";
import { buildCatchHandlers } from "@/test/support/app/catchHandlers";
import { AUTH_USER } from "@/test/support/app/fakeAuth";
import { renderApp } from "@/test/support/app/renderApp";
import { buildCatchInput } from "@/test/support/catches";

const OTHER_USER = { id: "user-2", email: "other@example.test" };

async function renderQueuedCatch() {
  const app = await renderApp({
    path: "/catches",
    status: "premium",
    handlers: buildCatchHandlers(),
  });
  await screen.findByText("Log your first catch");
  await app.setOnline(false);
  await act(() =>
    queueSave(catchKind, buildCatchInput({ photoIds: [app.services.photos.addPhoto()] })),
  );
  return app;
}

async function openRefusedCatch() {
  const app = await renderQueuedCatch();
  app.handlers.saveCatch = () => Promise.reject(new ApiError("premium-required", "Lapsed"));
  await app.setOnline(true);
  fireEvent.press(await screen.findByText("Not sent"));
  await screen.findByText("This needs an active Premium subscription.");
  return app;
}

it("marks a queued catch after an offline restart", async () => {
  const { restartApp } = await renderQueuedCatch();

  await restartApp({ path: "/catches", isOnline: false });

  expect(await screen.findByText("Waiting for a connection")).toBeVisible();
});

it("sends a queued catch on reconnect", async () => {
  const { setOnline } = await renderQueuedCatch();

  await setOnline(true);

  expect(await screen.findByText("13.7 m³/s")).toBeVisible();
});

it("sends a new catch while an earlier upload hangs", async () => {
  const { handlers, setOnline, listInputs } = await renderQueuedCatch();
  handlers.uploadPhoto = () => new Promise(() => undefined);
  await setOnline(true);
  await waitFor(() => expect(listInputs("uploadPhoto")).toHaveLength(1));

  await act(() => queueSave(catchKind, buildCatchInput({ species: "Pike" })));

  await waitFor(() => expect(listInputs("saveCatch")).toMatchObject([{ species: "Pike" }]));
});

it("sends a refused catch on request", async () => {
  const { handlers } = await openRefusedCatch();
  handlers.saveCatch = buildCatchHandlers().saveCatch;

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("13.7 m³/s")).toBeVisible();
});

it("deletes the photo of a discarded catch", async () => {
  const { services } = await openRefusedCatch();

  fireEvent.press(screen.getByRole("button", { name: "Discard" }));

  await waitFor(() => expect(services.photos.listPhotoIds()).toEqual([]));
});

it("returns to the list after a new catch is discarded", async () => {
  await openRefusedCatch();

  fireEvent.press(screen.getByRole("button", { name: "Discard" }));

  expect(await screen.findByText("Log your first catch")).toBeVisible();
});

describe("a failed deletion", () => {
  async function deleteQueuedCatch(reason: ApiErrorReason, { isSentFirst = false } = {}) {
    const app = await renderQueuedCatch();
    const { recordId } = outboxStore.state.entries[0];
    if (isSentFirst) {
      await app.setOnline(true);
      await screen.findByText("13.7 m³/s");
    }
    app.handlers.deleteCatch = () => Promise.reject(new ApiError(reason, "Injected failure"));
    await act(() => queueDeletion(catchKind, recordId));
    await app.setOnline(true);
  }

  it("leaves the outbox if it is refused for a catch that was never sent", async () => {
    await deleteQueuedCatch("premium-required");

    await waitFor(() => expect(outboxStore.state.entries).toHaveLength(0));
  });

  it("is shown if it is refused for a catch that the server holds", async () => {
    await deleteQueuedCatch("premium-required", { isSentFirst: true });

    expect(await screen.findByText("Not sent")).toBeVisible();
  });

  it("stays in the outbox after a network error", async () => {
    await deleteQueuedCatch("network");

    await waitFor(() => expect(outboxStore.state.entries[0]?.errorReason).toBe("network"));
  });
});

it("sends a catch after its account signs in again", async () => {
  const { services, setOnline, listInputs } = await renderQueuedCatch();
  await act(() => services.auth.setUser(OTHER_USER));
  await setOnline(true);

  await act(() => services.auth.setUser(AUTH_USER));

  await waitFor(() => expect(listInputs("saveCatch")).toHaveLength(1));
});

it("does not finish a send as another account", async () => {
  const { services, handlers, setOnline, listInputs } = await renderQueuedCatch();
  let finishUpload;
  handlers.uploadPhoto = () => new Promise((resolve) => (finishUpload = resolve));
  await setOnline(true);
  await waitFor(() => expect(listInputs("uploadPhoto")).toHaveLength(1));

  await act(() => services.auth.setUser(OTHER_USER));
  await act(async () => finishUpload(null));

  expect(listInputs("saveCatch")).toEqual([]);
});

it("reports a corrupt entry", async () => {
  await AsyncStorage.setItem(`outbox:${AUTH_USER.id}:catch:1`, '{"kind":"cat');

  await renderApp({ path: "/catches", status: "premium" });

  expect(await screen.findByText(/is damaged and can't be sent/)).toBeVisible();
});

it("keeps the form's input when the storage is full", async () => {
  await renderApp({ path: "/catch/new", status: "premium" });
  fireEvent.changeText(await screen.findByLabelText("Species"), "Huchon");
  await screen.findByRole("radio", { name: /L'Ain/, checked: true });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText(/^Your phone has no storage left/);

  expect(screen.getByLabelText("Species")).toHaveDisplayValue("Huchon");
});
