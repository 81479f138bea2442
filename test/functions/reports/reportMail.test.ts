import { buildTestContact } from "@/dev/seed/seedContacts";
import type { PollutionReport } from "@/domain/reports/report";
import { buildReportMail } from "@/functions/reports/reportMail";
import { TEST_JPEG } from "@/test/support/testPhotos";
import { buildReport } from "@/test/support/testReports";

function buildMail(overrides: Partial<PollutionReport>, contacts = [buildTestContact("01")]) {
  const report = buildReport(overrides);
  return buildReportMail({ report, contacts, photo: TEST_JPEG, reporterEmail: undefined });
}

it("names the type and the department in the subject", () => {
  expect(buildMail({ type: "deadFish" }).subject).toBe(
    "Signalement de pollution : Poissons morts – Ain (01)",
  );
});

it.each([
  ["01", "2026-06-15T21:30:00Z", "15/06/2026 à 23:30"],
  ["01", "2026-01-15T21:30:00Z", "15/01/2026 à 22:30"],
  ["971", "2026-06-15T21:30:00Z", "15/06/2026 à 17:30"],
  ["974", "2026-06-15T21:30:00Z", "16/06/2026 à 01:30"],
])("gives the local time in department %s at %s", (departmentCode, time, expectedText) => {
  expect(buildMail({ departmentCode, takenAt: Date.parse(time) }).text).toContain(expectedText);
});

it("gives the coordinates with their accuracy", () => {
  const mail = buildMail({ lat: 48.1, lon: -1.68, accuracyMetres: 7.2 });

  expect(mail.text).toContain("48.10000, -1.68000 (à 8 m près)");
});

it("links to a map with a marker at the position", () => {
  const mail = buildMail({ lat: 48.1, lon: -1.68 });

  expect(mail.text).toContain("https://www.openstreetmap.org/?mlat=48.10000&mlon=-1.68000");
});

it("quotes every line of the note, unchanged", () => {
  const mail = buildMail({ note: "<b>Odeur</b>\r\nCarte : ailleurs" });

  expect(mail.text).toContain("\n> <b>Odeur</b>\n> Carte : ailleurs\n");
});

it("addresses an office that covers two departments once", () => {
  const contact = buildTestContact("75");

  const mail = buildMail({}, [contact, { ...contact, departmentCode: "92" }]);

  expect(mail).toMatchObject({ to: contact.email, cc: [] });
});
