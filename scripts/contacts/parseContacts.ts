import { deburr } from "es-toolkit";
import Papa from "papaparse";
import { object, string, ValidationError } from "yup";

import { DEPARTMENT_NAMES } from "@/domain/geo/departments";
import type { DepartmentContact } from "@/functions/reports/contacts";

const COLUMNS = ["department_code", "service_name", "email"];
const DELIMITERS = [",", ";", "\t", "|"];
const UTF8_HINT = 'Save the file as "CSV UTF-8".';

const contactSchema = object({
  departmentCode: string()
    // A spreadsheet turns 01 into 1.
    .transform((code: string) => code.replace(/^\d$/, "0$&").toUpperCase())
    .defined()
    .oneOf(Object.keys(DEPARTMENT_NAMES), 'department_code "${originalValue}" is not a department'),
  serviceName: string()
    .required("service_name is empty")
    .max(200, "service_name is longer than ${max} characters")
    .matches(/^[^\uFFFD\p{Control}]*$/u, `service_name has an unreadable character. ${UTF8_HINT}`),
  email: string()
    .lowercase()
    .required("email is empty")
    .email('email "${originalValue}" is not one e-mail address')
    .matches(/\.[a-z]{2,}$/, {
      message: 'email "${originalValue}" has no top-level domain',
      excludeEmptyString: true,
    }),
});

function normalizeHeader(header: string): string {
  return deburr(header)
    .toLowerCase()
    .replace(/[^a-z]/g, "");
}

function findColumnIndexes(row: string[]): number[] {
  const headers = row.map(normalizeHeader);
  return COLUMNS.map((column) => headers.indexOf(normalizeHeader(column)));
}

/** Returns the cells of `COLUMNS` for each row below the header, with its spreadsheet row number. */
function readRows(text: string): { rowNumber: number; cells: string[] }[] {
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
    const header = rows.find((row) => findColumnIndexes(row).some((index) => index >= 0));
    if (!header) continue;

    const [error] = errors;
    if (error) throw new Error(`Row ${(error.row ?? 0) + 1}: ${error.message}`);
    const columnIndexes = findColumnIndexes(header);
    const missingColumn = COLUMNS[columnIndexes.indexOf(-1)];
    if (missingColumn) throw new Error(`The header has no ${missingColumn} column`);
    return rows
      .map((row, rowIndex) => ({
        rowNumber: rowIndex + 1,
        cells: columnIndexes.map((index) => (row[index] ?? "").replace(/\s+/g, " ").trim()),
      }))
      .slice(rows.indexOf(header) + 1)
      .filter(({ cells }) => cells.some((cell) => cell !== ""));
  }
  throw new Error(`No row has the headers ${COLUMNS.join(", ")}. ${UTF8_HINT}`);
}

/** Parses a CSV file of contacts, or throws an error that lists every invalid row. */
export function parseContacts(text: string): DepartmentContact[] {
  if (text.trim() === "") throw new Error("The file is empty");
  const contacts = new Map<string, DepartmentContact>();
  const problems: string[] = [];

  for (const { rowNumber, cells } of readRows(text.normalize().replace(/\r\n?/g, "\n"))) {
    const [departmentCode, serviceName, email] = cells;
    try {
      const contact = contactSchema.validateSync(
        { departmentCode, serviceName, email },
        { abortEarly: false },
      );
      if (contacts.has(contact.departmentCode)) {
        problems.push(`Row ${rowNumber}: department_code "${departmentCode}" is repeated`);
      }
      contacts.set(contact.departmentCode, contact);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      problems.push(...error.errors.map((message) => `Row ${rowNumber}: ${message}`));
    }
  }

  if (problems.length > 0) throw new Error(problems.join("\n"));
  if (contacts.size === 0) throw new Error("The file has no row below its header");
  return [...contacts.values()];
}
