import { attempt } from "es-toolkit";
import { number, type NumberSchema, string } from "yup";

/** A client-generated record ID. Being a UUID, it is safe as a Firestore document ID. */
export const recordIdSchema = string().required().uuid();

/** Epoch milliseconds, within the range that `Date` and Firestore timestamps share. */
export const timeSchema = number().required().integer().min(0).max(Date.UTC(9999, 0));

export const timeZoneSchema = string()
  .required()
  .max(64)
  .test("time-zone", "timeZone must be an IANA time zone", (timeZone) => {
    const [error] = attempt(() => new Intl.DateTimeFormat("en", { timeZone }));
    return error === null;
  });

/** Parses `text` with a decimal comma or point and any spaces. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const compactText = text.replace(/\s/g, "").replace(",", ".").replace("−", "-");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(compactText) ? Number(compactText) : NaN;
}

/** Returns a number schema that also reads typed text, such as "0,2". Blank text becomes null. */
export function createDecimalSchema(): NumberSchema {
  return number().transform((value: unknown, input: unknown) => {
    if (typeof input !== "string") return value;
    return input.trim() === "" ? null : parseDecimal(input);
  });
}
