import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { buildTestContact } from "@/dev/seed/seedContacts";
import { setPremiumStatus, type TestUser } from "@/dev/seed/users";
import { MAX_PHOTO_AGE_MS } from "@/domain/reports/report";
import { saveContacts } from "@/functions/reports/contacts";
import { TEST_JPEG } from "@/test/support/testPhotos";
import {
  buildReport,
  buildSubmission,
  GUILHERAND,
  submitTestReport,
} from "@/test/support/testReports";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser("premium");
  await saveContacts(["01", "07", "26"].map(buildTestContact));
});

it("e-mails the photo to the contact of the department", async () => {
  await submitTestReport(user);

  expect(server.smtp.listMails("sd01@example.test")).toMatchObject([
    { attachments: [{ contentType: "image/jpeg", content: TEST_JPEG }] },
  ]);
});

it("returns the report as sent, with its recipient service", async () => {
  await expect(submitTestReport(user)).resolves.toMatchObject({
    state: "sent",
    sentAt: START_TIME,
    serviceNames: ["Police de l'eau – Ain"],
  });
});

it("sends one e-mail to both departments of a border river", async () => {
  await submitTestReport(user, GUILHERAND);

  expect(server.smtp.listMails("sd07@example.test")).toMatchObject([
    { recipients: ["sd07@example.test", "sd26@example.test"] },
  ]);
});

it("previews the departments and services of a position", async () => {
  await expect(user.call("getReportRouting", GUILHERAND)).resolves.toEqual({
    departmentCode: "07",
    nearbyDepartmentCodes: ["26"],
    serviceNames: ["Police de l'eau – Ardèche", "Police de l'eau – Drôme"],
  });
});

it("withholds the reporter's address by default", async () => {
  await submitTestReport(user, { sharesEmail: undefined });

  const [mail] = server.smtp.listMails("sd01@example.test");
  expect(JSON.stringify(mail)).not.toContain(user.email);
});

it("lets the service reply to a reporter who opts in", async () => {
  await submitTestReport(user, { sharesEmail: true });

  expect(server.smtp.listMails("sd01@example.test")).toMatchObject([
    { replyTo: { text: user.email } },
  ]);
});

it("sends one e-mail when a submission is repeated", async () => {
  const report = await submitTestReport(user);

  await user.call("submitReport", report);

  expect(server.smtp.listMails("sd01@example.test")).toHaveLength(1);
});

it("ignores a department and a state in the input", async () => {
  const { photoId: _photoId, ...input } = buildReport({ departmentCode: "26", state: "failed" });

  await expect(submitTestReport(user, input)).resolves.toMatchObject({
    departmentCode: "01",
    state: "sent",
  });
});

it("accepts a report that was confirmed in time and queued for hours", async () => {
  const takenAt = START_TIME - 9 * millisecondsInHour;

  const report = await submitTestReport(user, { takenAt, confirmedAt: takenAt + MAX_PHOTO_AGE_MS });

  expect(report.state).toBe("sent");
});

it.each([
  [
    "a photo confirmed after 10 minutes",
    "photo-expired",
    { takenAt: START_TIME - MAX_PHOTO_AGE_MS - 1, confirmedAt: START_TIME },
  ],
  ["a photo from the future", "invalid-input", { takenAt: START_TIME + millisecondsInDay }],
  ["a note of 501 characters", "invalid-input", { note: "a".repeat(501) }],
  ["a position outside France", "no-department", { lat: 50.85, lon: 4.35 }],
  ["a photo that was not uploaded", "invalid-photo", {}],
])("refuses %s as %s", async (_name, reason, overrides) => {
  const result = user.call("submitReport", buildSubmission(overrides));

  await expect(result).rejects.toMatchObject({ reason });
});

it("refuses an eleventh report within a day", async () => {
  jest.spyOn(server.services.mailer, "sendMail").mockResolvedValue();
  for (let index = 0; index < 10; index++) await submitTestReport(user);

  await expect(submitTestReport(user)).rejects.toMatchObject({ reason: "rate-limited" });
});

describe("listReports", () => {
  it("lists the newest report first", async () => {
    const newerReport = await submitTestReport(user, {
      takenAt: START_TIME,
      confirmedAt: START_TIME,
    });
    const olderReport = await submitTestReport(user);

    await expect(user.call("listReports", null)).resolves.toEqual([newerReport, olderReport]);
  });

  it("omits the reports of other users", async () => {
    await submitTestReport(await server.createUser("premium"));

    await expect(user.call("listReports", null)).resolves.toEqual([]);
  });

  it("stays available after a lapse", async () => {
    const report = await submitTestReport(user);
    await setPremiumStatus(user.id, "lapsed", START_TIME);

    await expect(user.call("listReports", null)).resolves.toEqual([report]);
  });
});
