import AsyncStorage from "@react-native-async-storage/async-storage";

/** In UTF-16 code units: at most 1.5 MB of UTF-8. Android cannot read a value above 2 MB. */
const CHUNK_LENGTH = 500_000;
const CHUNK_KEY_PATTERN = /^chunk:\d+:/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `chunk:${index}:${key}`;
}

/** Only the last chunk is shorter than `CHUNK_LENGTH`. No chunk ends within a surrogate pair. */
function splitText(text: string): string[] {
  if (text.length < CHUNK_LENGTH) return [text];
  const length =
    CHUNK_LENGTH + (HIGH_SURROGATE_PATTERN.test(text.charAt(CHUNK_LENGTH - 1)) ? 1 : 0);
  return [text.slice(0, length), ...splitText(text.slice(length))];
}

/** Stores `text` under `key`, and under further keys if it is long. */
export function writeChunkedText(key: string, text: string): Promise<void> {
  return AsyncStorage.multiSet(
    splitText(text).map((chunk, index) => [getChunkKey(key, index), chunk]),
  );
}

/** Returns null if `key` holds no text. */
export async function readChunkedText(key: string): Promise<string | null> {
  let text = "";
  for (let index = 0; ; index++) {
    const chunk = (await AsyncStorage.getItem(getChunkKey(key, index))) ?? "";
    text += chunk;
    if (chunk.length < CHUNK_LENGTH) return text || null;
  }
}

export async function removeChunkedText(key: string): Promise<void> {
  const storedKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove([
    key,
    ...storedKeys.filter((storedKey) => storedKey.split(CHUNK_KEY_PATTERN)[1] === key),
  ]);
}
