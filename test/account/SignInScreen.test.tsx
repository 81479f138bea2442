import { screen, waitFor } from "@testing-library/react-native";

import { openSignInAndReturn } from "@/account/openSignIn";
import { ApiError, type ApiErrorReason } from "@/domain/api/ApiError";
import { fillField, pressButton, selectOption } from "@/test/support/app/formActions";
import { renderApp } from "@/test/support/app/renderApp";

const EMAIL = "anne@example.test";

const HANDLERS = {
  requestSignInCode: () => null,
  verifySignInCode: () => ({ customToken: "custom-token" }),
};

function rejectWith(reason: ApiErrorReason) {
  return () => Promise.reject(new ApiError(reason, "Injected failure"));
}

async function openSignIn(handlers = {}) {
  const app = await renderApp({ path: "/settings", handlers: { ...HANDLERS, ...handlers } });
  await pressButton("Sign in");
  return app;
}

async function requestCode(email = EMAIL) {
  await fillField("E-mail address", email);
  await pressButton("Send me a code");
}

it("opens Stations after a direct sign-in", async () => {
  const app = await openSignIn();
  await requestCode();

  await fillField("6-digit code", "123456");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

it("returns to the screen that asked for the sign-in", async () => {
  const app = await renderApp({ path: "/legal/credits", handlers: HANDLERS });
  await screen.findByText("IGN");
  openSignInAndReturn();
  await requestCode();

  await fillField("6-digit code", "123456");

  await waitFor(() => expect(app.getPathname()).toBe("/legal/credits"));
});

it("submits a pasted code once, without its spaces", async () => {
  const app = await openSignIn();
  await requestCode(" Anne@Example.test ");

  await fillField("6-digit code", " 123 456 ");

  await screen.findByRole("searchbox");
  expect(app.listInputs("verifySignInCode")).toEqual([
    { email: EMAIL, code: "123456", newPassword: null },
  ]);
});

it("explains an incomplete address", async () => {
  await openSignIn();

  await requestCode("anne@example");

  expect(await screen.findByText("Enter a complete e-mail address.")).toBeVisible();
});

it("keeps the address when the code cannot be sent", async () => {
  await openSignIn({ requestSignInCode: rejectWith("service-unavailable") });

  await requestCode();

  expect(await screen.findByText(/service is unavailable/)).toBeVisible();
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

it("explains a refused code", async () => {
  await openSignIn({ verifySignInCode: rejectWith("invalid-code") });
  await requestCode();

  await fillField("6-digit code", "123456");

  expect(await screen.findByText(/This code is wrong/)).toBeVisible();
});

it("clears the refused code when a new one is sent", async () => {
  await openSignIn({ verifySignInCode: rejectWith("invalid-code") });
  await requestCode();
  await fillField("6-digit code", "123456");

  await pressButton("Send a new code");

  await waitFor(() => expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue(""));
});

it("offers the typed address for correction", async () => {
  await openSignIn();
  await requestCode();

  await pressButton("Change the address");

  expect(await screen.findByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

it("signs in with the password exactly as typed", async () => {
  const { services } = await openSignIn();
  await selectOption("Password");
  await fillField("E-mail address", "Anne@example.test ");
  await fillField("Your password", " Two words ");

  await pressButton("Sign in");

  await waitFor(() =>
    expect(services.auth.signInWithPassword).toHaveBeenCalledWith(EMAIL, " Two words "),
  );
});

it("requires the new password during a reset", async () => {
  await openSignIn();
  await selectOption("Password");
  await pressButton("Set or reset your password");
  await requestCode();
  await fillField("6-digit code", "123456");

  await pressButton("Save the password");

  expect(await screen.findByText("Use 8 to 128 characters.")).toBeVisible();
});
