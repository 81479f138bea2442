import type { Account } from "@/domain/account/account";
import type { UserContext } from "@/functions/api/context";
import type { User } from "@/functions/firestore/users";

export function convertToAccount(user: User): Account {
  const { id, pseudonym, createdAt, isPremium, premiumUntil, visibleToOthers } = user;
  return { id, pseudonym, createdAt, isPremium, premiumUntil, visibleToOthers };
}

export async function getAccount(context: UserContext): Promise<Account> {
  return convertToAccount(context.user);
}
