import type { Account } from "@/domain/account/account";
import { pseudonymSchema } from "@/domain/account/pseudonym";
import { convertToAccount } from "@/functions/account/getAccount";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { getUserRef } from "@/functions/firestore/users";

export async function updatePseudonym({ user }: UserContext, input: unknown): Promise<Account> {
  const { pseudonym } = parseInput(pseudonymSchema, input);
  await getUserRef(user.id).update({ pseudonym });
  return convertToAccount({ ...user, pseudonym });
}
