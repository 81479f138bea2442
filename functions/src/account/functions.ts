import type { AccountApi } from "@/domain/account/api";
import { getAccount } from "@/functions/account/getAccount";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createAccountFunctions(services: ServerServices): Callables<AccountApi> {
  return {
    getAccount: createUserCallable(services, getAccount),
  };
}
