import { randomInt, sample } from "es-toolkit";
import { object, string } from "yup";

export const MIN_PSEUDONYM_LENGTH = 3;
export const MAX_PSEUDONYM_LENGTH = 20;

const FISH_NAMES = ["Barbeau", "Brochet", "Chevesne", "Gardon", "Perche", "Sandre", "Truite"];

/** Excludes control and formatting characters, which could hide or reverse a push's text. */
const PRINTABLE_TEXT_PATTERN = /^[^\p{Cc}\p{Cf}]*$/u;

function normalizePseudonym(value: unknown): unknown {
  return typeof value === "string" ? value.normalize().replace(/\s+/g, " ").trim() : value;
}

export const pseudonymSchema = object({
  pseudonym: string()
    .transform(normalizePseudonym)
    .required()
    .min(MIN_PSEUDONYM_LENGTH)
    .max(MAX_PSEUDONYM_LENGTH)
    .matches(PRINTABLE_TEXT_PATTERN),
}).required();

/** Returns a pseudonym that says nothing about its user, such as "Truite 4821". */
export function generatePseudonym(): string {
  return `${sample(FISH_NAMES)} ${randomInt(1_000, 10_000)}`;
}
