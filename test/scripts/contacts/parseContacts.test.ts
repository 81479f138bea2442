import { parseContacts } from "@/scripts/contacts/parseContacts";

const HEADER = "department_code,service_name,email";
const ROW = "07,OFB Ardèche,sd07@example.test";
const CONTACT = { departmentCode: "07", serviceName: "OFB Ardèche", email: "sd07@example.test" };

it.each([
  ["commas", `${HEADER}\n${ROW}\n`],
  ["a byte order mark", `\uFEFF${HEADER}\n${ROW}`],
  ["semicolons", `${HEADER}\r\n${ROW}\r\n`.replaceAll(",", ";")],
  ["tabs", `${HEADER}\n${ROW}`.replaceAll(",", "\t")],
  ["empty rows", `\n${HEADER}\n,,\n\n${ROW}\n,,\n`],
  ["a title above the header", `Contacts 2026\n\n${HEADER}\n${ROW}`],
  ["a code without its leading zero", `${HEADER}\n7,OFB Ardèche,sd07@example.test`],
  [
    "spaces and capitals",
    "Department Code, Service name ,E-mail\n07 , OFB  Ardèche , SD07@Example.test",
  ],
  [
    "reordered and extra columns",
    "email,note,service_name,department_code\nsd07@example.test,,OFB Ardèche,07",
  ],
])("reads a file with %s", (_name, text) => {
  expect(parseContacts(text)).toEqual([CONTACT]);
});

it("reads Corsican and overseas codes", () => {
  const contacts = parseContacts(`${HEADER}\n2a,OFB,a@example.test\n974,OFB,b@example.test`);

  expect(contacts.map(({ departmentCode }) => departmentCode)).toEqual(["2A", "974"]);
});

it.each([
  ["20,OFB,a@example.test", 'department_code "20" is not a department'],
  ["7,OFB,a@example.test", 'department_code "7" is repeated'],
  ["01,,a@example.test", "service_name is empty"],
  ["01,Ard\uFFFDche,a@example.test", "service_name has an unreadable character"],
  ["01,Ard\x8fche,a@example.test", "service_name has an unreadable character"],
  ["01,OFB", "email is empty"],
  ["01,OFB,sd01@ofb", 'email "sd01@ofb" has no top-level domain'],
  ['01,OFB,"a@example.test,b@example.test"', 'email "a@example.test,b@example.test" is not one'],
  ['01,"OFB,a@example.test', "Quoted field unterminated"],
])("names the spreadsheet row and the cause for %s", (row, expectedCause) => {
  expect(() => parseContacts(`${HEADER}\n${ROW}\n\n${row}`)).toThrow(`Row 4: ${expectedCause}`);
});

it("lists every invalid row", () => {
  expect(() => parseContacts(`${HEADER}\n01,OFB,\n02,OFB,`)).toThrow(
    "Row 2: email is empty\nRow 3: email is empty",
  );
});

it.each([
  ["", "The file is empty"],
  [HEADER, "The file has no row below its header"],
  [ROW, "No row has the headers department_code, service_name, email"],
  ["department_code,email\n01,a@example.test", "The header has no service_name column"],
])("refuses the file %j", (text, expectedMessage) => {
  expect(() => parseContacts(text)).toThrow(expectedMessage);
});
