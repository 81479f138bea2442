import type { QueryKey } from "@tanstack/react-query";

const USER_KEY_PREFIX = "user";

/** Returns the key of a private query. Sign-out removes every query that has such a key. */
export function buildUserQueryKey(
  userId: string | null,
  name: string,
  ...args: unknown[]
): QueryKey {
  return [USER_KEY_PREFIX, userId, name, ...args];
}

export function isOtherUserQueryKey([prefix, ownerId]: QueryKey, userId: string | null): boolean {
  return prefix === USER_KEY_PREFIX && ownerId !== userId;
}

/** Returns `queryKey` without its arguments. */
export function getBaseQueryKey(queryKey: QueryKey): QueryKey {
  return queryKey.slice(0, queryKey[0] === USER_KEY_PREFIX ? 3 : 1);
}
