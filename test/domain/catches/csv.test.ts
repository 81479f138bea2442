import { assert, constantFrom, property, string } from "fast-check";
import { parse } from "papaparse";

import { type Catch, EMPTY_CONDITIONS } from "@/domain/catches/catch";
import { buildCatchCsv } from "@/domain/catches/csv";
import { buildCatch } from "@/test/support/catches";

function exportRows(...fields: Partial<Catch>[]) {
  const csv = buildCatchCsv(fields.map(buildCatch), "en");
  return parse<Record<string, string>>(csv, { delimiter: ";", newline: "\r\n", header: true }).data;
}

it("starts with a byte order mark", () => {
  expect(buildCatchCsv([], "fr")).toMatch(/^\ufeffDate;Heure;Espèce;/);
});

it("writes a row with semicolons, decimal commas and a day-first date", () => {
  const record = buildCatch({
    caughtAt: new Date(2026, 7, 6, 7, 15).getTime(),
    lengthCm: 42.5,
    conditions: { ...EMPTY_CONDITIONS, riverName: "L'Ain", flowM3s: 13.7 },
  });

  const [, row] = buildCatchCsv([record], "fr").split("\r\n");

  expect(row).toBe("06/08/2026;07:15;Truite fario;42,5;810;L'Ain;;13,7;;;;");
});

it("lists the oldest catch first", () => {
  const rows = exportRows({ species: "Pike", caughtAt: 2 }, { species: "Perch", caughtAt: 1 });

  expect(rows.map((row) => row.Species)).toEqual(["Perch", "Pike"]);
});

it("keeps a negative height numeric", () => {
  const [row] = exportRows({ conditions: { ...EMPTY_CONDITIONS, heightM: -0.12 } });

  expect(row["Height (m)"]).toBe("-0,12");
});

it("keeps semicolons, quotes and line breaks in one cell", () => {
  const note = 'Nymphe; "casque d\'or"\nRelâchée';

  expect(exportRows({ note })).toMatchObject([{ Note: note }]);
});

it.each(["=1+1", "+33 6", "-2+3", "@SUM(A1)", "=1\n+1", "\t=1"])("escapes the note %j", (note) => {
  expect(exportRows({ note })).toMatchObject([{ Note: `'${note}` }]);
});

it("turns no text into a formula", () => {
  assert(
    property(string({ unit: constantFrom(...'=+-@;"\n\t a1') }), (text) => {
      const [row] = exportRows({ species: `${text}a`, note: `${text}a` });

      expect(Object.values(row).filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
  );
});
