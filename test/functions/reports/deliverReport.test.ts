import { millisecondsInMinute } from "date-fns/constants";

import { buildTestContact } from "@/dev/seed/seedContacts";
import type { TestUser } from "@/dev/seed/users";
import { saveContacts } from "@/functions/reports/contacts";
import { getReportsCollection } from "@/functions/reports/reportDocuments";
import { GUILHERAND, submitTestReport } from "@/test/support/testReports";
import { startTestServer, type TestServer } from "@/test/support/testServer";

let server: TestServer;
let user: TestUser;

async function runDeliveriesAfter(...delaysMinutes: number[]) {
  for (const delayMinutes of delaysMinutes) {
    server.advanceClock(delayMinutes * millisecondsInMinute);
    await server.runSchedule("deliverDueReports");
  }
}

async function getStoredReport() {
  const [report] = await user.call("listReports", null);
  return report;
}

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser("premium");
  await saveContacts([buildTestContact("01")]);
});

describe("when SMTP is down at submission", () => {
  let sendMail: jest.SpyInstance;
  let id: string;

  beforeEach(async () => {
    sendMail = jest.spyOn(server.services.mailer, "sendMail");
    sendMail.mockRejectedValue(new Error("421 sd01@example.test is unavailable"));
    ({ id } = await submitTestReport(user));
  });

  it("does not retry within 5 minutes", async () => {
    await runDeliveriesAfter(4);

    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  it("retries exactly 3 times", async () => {
    await runDeliveriesAfter(5, 20, 80, 1000);

    expect(sendMail).toHaveBeenCalledTimes(4);
  });

  it("marks the report failed after the third retry", async () => {
    await runDeliveriesAfter(5, 20, 80);

    expect(await getStoredReport()).toMatchObject({ state: "failed", failure: "undeliverable" });
  });

  it("marks the report failed if the last attempt died without a result", async () => {
    await getReportsCollection(user.id).doc(id).update({ attemptCount: 4 });

    await runDeliveriesAfter(5);

    expect(await getStoredReport()).toMatchObject({ state: "failed", failure: "undeliverable" });
  });

  it("sends one e-mail once SMTP recovers", async () => {
    sendMail.mockRestore();

    await runDeliveriesAfter(5, 20);

    expect(server.smtp.listMails("sd01@example.test")).toHaveLength(1);
  });

  it("makes one attempt when the schedule fires again during that attempt", async () => {
    sendMail.mockClear().mockImplementationOnce(() => server.runSchedule("deliverDueReports"));

    await runDeliveriesAfter(5);

    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  it("sends a failed report when the user retries", async () => {
    await runDeliveriesAfter(5, 20, 80);
    sendMail.mockRestore();

    await expect(user.call("retryReport", { id })).resolves.toMatchObject({
      state: "sent",
      failure: null,
    });
  });

  it("keeps the recipient's address out of the logs", () => {
    expect(JSON.stringify(server.listLogEntries())).not.toContain("sd01@");
  });
});

it("keeps the report queued when the SMTP connection is refused", async () => {
  await server.smtp.stop();

  await expect(submitTestReport(user)).resolves.toMatchObject({ state: "queued" });
});

it("sends the report later if MediaStore cannot return the photo", async () => {
  jest.spyOn(server.services.mediaStore, "get").mockRejectedValueOnce(new Error("ECONNREFUSED"));
  await submitTestReport(user);

  await runDeliveriesAfter(5);

  expect(await getStoredReport()).toMatchObject({
    state: "sent",
    sentAt: server.services.clock.getTime(),
  });
});

it("fails a report for which no department has a contact", async () => {
  const report = await submitTestReport(user, GUILHERAND);

  expect(report).toMatchObject({ state: "failed", failure: "no-contact" });
});

it("e-mails the neighbouring department if only that one has a contact", async () => {
  await saveContacts([buildTestContact("26")]);

  await submitTestReport(user, GUILHERAND);

  expect(server.smtp.listMails("sd26@example.test")).toHaveLength(1);
});

describe("retryReport", () => {
  it("uses a contact that was imported after the failure", async () => {
    const { id } = await submitTestReport(user, GUILHERAND);
    await saveContacts([buildTestContact("07")]);

    const report = await user.call("retryReport", { id });

    expect(report).toMatchObject({ state: "sent", serviceNames: ["Police de l'eau – Ardèche"] });
  });

  it("does not send a sent report again", async () => {
    const { id } = await submitTestReport(user);

    await user.call("retryReport", { id });

    expect(server.smtp.listMails("sd01@example.test")).toHaveLength(1);
  });

  it("does not find another user's report", async () => {
    const { id } = await submitTestReport(await server.createUser("premium"), GUILHERAND);

    await expect(user.call("retryReport", { id })).rejects.toMatchObject({ reason: "not-found" });
  });
});
