import type { Account } from "@/domain/account/account";
import type { CodeRequest, CodeSignIn } from "@/domain/account/credentials";

export type AccountApi = {
  requestSignInCode(input: CodeRequest): null;
  verifySignInCode(input: CodeSignIn): { customToken: string };
  getAccount(input: null): Account;
  updatePseudonym(input: { pseudonym: string }): Account;
};

export type DeletionApi = {
  deleteAccount(input: null): null;
};
