import type { Account } from "@/domain/account/account";

export type AccountApi = {
  getAccount(input: null): Account;
};

export type DeletionApi = object;
