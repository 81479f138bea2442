import { appendFileSync, existsSync, readFileSync } from "node:fs";

export function appendJsonLine(filePath: string, record: object): void {
  appendFileSync(filePath, `${JSON.stringify(record)}\n`);
}

/** Returns the records of `filePath`, oldest first; empty if the file does not exist. */
export function readJsonLines<Item>(filePath: string): Item[] {
  if (!existsSync(filePath)) return [];
  const lines = readFileSync(filePath, "utf8").split("\n").filter(Boolean);
  return lines.map((line) => JSON.parse(line));
}
