import { deburr } from "es-toolkit";

/** Splits `text` into lower-case words without accents or ligatures: "L'Œuf" gives "l", "oeuf". */
export function splitSearchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}
