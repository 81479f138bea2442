/** The part of AsyncStorage that the outbox uses, in memory. */
export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key): [string, string | null] => [key, values.get(key) ?? null]),
    async setItem(key: string, value: string) {
      values.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      keys.forEach((key) => values.delete(key));
    },
  };
}
