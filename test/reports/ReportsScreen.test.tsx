import { screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "@/domain/api/ApiError";
import { renderApp } from "@/test/support/app/renderApp";
import { confirmReport, fillReportForm, pressButton } from "@/test/support/app/reportForm";
import { createReportHandlers } from "@/test/support/app/reportHandlers";
import { TEST_JPEG_BASE64 } from "@/test/support/testPhotos";
import { buildReport } from "@/test/support/testReports";

it("shows each report's state and recipient service", async () => {
  const handlers = createReportHandlers(buildReport());

  await renderApp({ path: "/reports", status: "premium", handlers });

  expect(await screen.findByRole("button", { name: /Foam/ })).toHaveTextContent(
    /Sent.*Police de l'eau – Ain/,
  );
});

it("presents the feature to a free user", async () => {
  await renderApp({ path: "/reports", status: "free" });

  expect(await screen.findByRole("button", { name: "See Premium" })).toBeVisible();
});

it("sends a lapsed user from the list to the Paywall, not to the form", async () => {
  const handlers = createReportHandlers(buildReport());
  const app = await renderApp({ path: "/reports", status: "lapsed", handlers });
  await screen.findByText("Foam");

  await pressButton("Report pollution");

  expect(app.getPathname()).toBe("/paywall");
});

it("offers a new report even if the list has never loaded", async () => {
  const handlers = { listReports: () => Promise.reject(new ApiError("network", "Timeout")) };
  const app = await renderApp({ path: "/reports", status: "premium", handlers });
  await screen.findByText(/Amont can't be reached/);

  await pressButton("Report pollution");

  expect(app.getPathname()).toBe("/reports/new");
});

it.each([
  ["queued", null, /the e-mail has not left yet/],
  ["failed", "no-contact", /no address for this department/],
  ["failed", "undeliverable", /The service has not been informed/],
] as const)("explains the state %s with failure %s", async (state, failure, expectedText) => {
  const report = buildReport({ state, failure, sentAt: null });
  await renderApp({ path: "/reports", status: "premium", handlers: createReportHandlers(report) });

  await pressButton("Foam");

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("sends a failed report again", async () => {
  const report = buildReport({ state: "failed", failure: "undeliverable", sentAt: null });
  const handlers = createReportHandlers(report);
  await renderApp({ path: `/reports/${report.id}`, status: "premium", handlers });

  await pressButton("Send again");

  expect(await screen.findByText("Sent")).toBeVisible();
});

describe("a report queued offline", () => {
  async function queueReport() {
    const handlers = createReportHandlers();
    const app = await renderApp({ path: "/reports/new", status: "premium", handlers });
    await fillReportForm();
    await app.setOnline(false);
    await confirmReport();
    await screen.findByText("Queued");
    return app;
  }

  it("is still listed after a restart", async () => {
    const app = await queueReport();

    await app.restartApp({ path: "/reports", isOnline: false });

    expect(await screen.findByText("Queued")).toBeVisible();
  });

  it("uploads its photo after a restart", async () => {
    const app = await queueReport();

    await app.restartApp();

    await waitFor(() =>
      expect(app.listInputs("uploadPhoto")).toMatchObject([{ jpegBase64: TEST_JPEG_BASE64 }]),
    );
  });

  it("is submitted once after a failed upload", async () => {
    const app = await queueReport();
    app.handlers.uploadPhoto = jest
      .fn()
      .mockRejectedValueOnce(new ApiError("service-unavailable", "MediaStore is down"));

    await app.setOnline(true);

    await screen.findByText("Sent");
    expect(app.listInputs("submitReport")).toHaveLength(1);
  });

  it("leaves no photo on the phone once it is sent", async () => {
    const app = await queueReport();

    await app.setOnline(true);

    await waitFor(() => expect(app.services.photos.listPhotoIds()).toEqual([]));
  });

  it("closes its screen when it is discarded", async () => {
    const app = await queueReport();
    app.handlers.submitReport = () => Promise.reject(new ApiError("no-department", "Abroad"));
    await app.setOnline(true);

    await pressButton("Discard");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
  });

  it("shows the reason when the server refuses it", async () => {
    const app = await queueReport();
    app.handlers.submitReport = () => Promise.reject(new ApiError("no-department", "Abroad"));

    await app.setOnline(true);

    expect(await screen.findByText("This position is not in a French department.")).toBeVisible();
  });
});
