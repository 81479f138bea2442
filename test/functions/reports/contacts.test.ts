import { buildTestContact } from "@/dev/seed/seedContacts";
import { findContacts, saveContacts } from "@/functions/reports/contacts";
import { startTestServer } from "@/test/support/testServer";

const UPDATED_CONTACT = { ...buildTestContact("01"), email: "eau@example.test" };

beforeEach(async () => {
  await startTestServer();
  await saveContacts(["01", "07"].map(buildTestContact));
});

it("keeps the contacts that an import omits", async () => {
  await saveContacts([UPDATED_CONTACT]);

  await expect(findContacts(["01", "07"])).resolves.toEqual([
    UPDATED_CONTACT,
    buildTestContact("07"),
  ]);
});

it("deletes the omitted contacts with deletesOthers", async () => {
  await saveContacts([UPDATED_CONTACT], { deletesOthers: true });

  await expect(findContacts(["01", "07"])).resolves.toEqual([UPDATED_CONTACT]);
});
