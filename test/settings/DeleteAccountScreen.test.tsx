import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInHour } from "date-fns/constants";

import { ApiError } from "@/domain/api/ApiError";
import { AUTH_USER } from "@/test/support/app/fakeAuth";
import { pressButton } from "@/test/support/app/formActions";
import { renderApp } from "@/test/support/app/renderApp";
import { buildAccount } from "@/test/support/app/sampleData";
import { listStoredUserData, storeOutboxEntry } from "@/test/support/app/storedUserData";

const DELETED_TEXT = "Your account has been deleted.";

afterEach(() => jest.spyOn(Date, "now").mockRestore());

async function renderScreen(deleteAccount: () => unknown = () => null) {
  const app = await renderApp({
    path: "/settings",
    status: "premium",
    handlers: { deleteAccount },
  });
  await pressButton("Delete account");
  return app;
}

it("removes the user's data from the phone, unsent changes included", async () => {
  await storeOutboxEntry(AUTH_USER.id);
  await renderScreen();

  await pressButton("Delete my account");

  await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
});

it("keeps the unsent changes of another account", async () => {
  const key = await storeOutboxEntry("user-2");
  await renderScreen();

  await pressButton("Delete my account");

  await screen.findByText(DELETED_TEXT);
  expect(await AsyncStorage.getAllKeys()).toContain(key);
});

it("sends nothing when the confirmation is cancelled", async () => {
  const app = await renderScreen();
  app.services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton("Delete my account");

  expect(app.listInputs("deleteAccount")).toEqual([]);
});

describe("after a request without a response", () => {
  let app: Awaited<ReturnType<typeof renderScreen>>;
  let outboxKey: string;

  beforeEach(async () => {
    outboxKey = await storeOutboxEntry(AUTH_USER.id);
    app = await renderScreen(() => Promise.reject(new ApiError("network", "Injected failure")));
    await pressButton("Delete my account");
    await screen.findByText(/Amont can't be reached/);
  });

  it("has Firebase verify the session", () => {
    expect(app.services.auth.verifySession).toHaveBeenCalled();
  });

  it("keeps unsent changes while the session lasts", async () => {
    expect(await AsyncStorage.getAllKeys()).toContain(outboxKey);
  });

  it("removes the user's data if Firebase ends the session at the next start", async () => {
    await app.restartApp();

    await act(() => app.services.auth.setUser(null));

    await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
  });

  it("keeps unsent changes if the user signs out", async () => {
    await app.restartApp({ path: "/settings" });

    await pressButton("Sign out");

    await pressButton("Sign in");
    expect(await AsyncStorage.getAllKeys()).toContain(outboxKey);
  });

  it("keeps unsent changes if the account loads an hour later, before its session ends", async () => {
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + millisecondsInHour);
    app.handlers.getAccount = () => ({ ...buildAccount("premium"), pseudonym: "Ombre" });
    await app.restartApp({ path: "/settings" });
    await screen.findByText("Ombre");

    await act(() => app.services.auth.setUser(null));

    await pressButton("Sign in");
    expect(await AsyncStorage.getAllKeys()).toContain(outboxKey);
  });
});
