import { isUtf8 } from "node:buffer";
import { TextDecoder } from "node:util";

/** Decodes `bytes` as UTF-8, or else as Windows-1252, in which French Excel saves CSV. */
export function decodeText(bytes: Buffer): string {
  if (isUtf8(bytes)) return bytes.toString();
  // Without `stream`, Node 20 decodes Windows-1252 as Latin-1, which lacks "’" and "œ".
  return new TextDecoder("windows-1252").decode(bytes, { stream: true });
}
