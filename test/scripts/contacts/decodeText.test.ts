import { decodeText } from "@/scripts/contacts/decodeText";

const TEXT = "Cœur de l’Ardèche";

it.each([
  ["UTF-8", Buffer.from(TEXT)],
  ["Windows-1252", Buffer.from("C\x9cur de l\x92Ard\xe8che", "latin1")],
])("decodes %s", (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe(TEXT);
});
