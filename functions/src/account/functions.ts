import type { AccountApi } from "@/domain/account/api";
import { getAccount } from "@/functions/account/getAccount";
import { requestSignInCode } from "@/functions/account/requestSignInCode";
import { updatePseudonym } from "@/functions/account/updatePseudonym";
import { verifySignInCode } from "@/functions/account/verifySignInCode";
import { type Callables, createPublicCallable, createUserCallable } from "@/functions/api/callable";
import type { ServerServices } from "@/functions/services/ServerServices";
import { MAIL_FUNCTION_OPTIONS } from "@/functions/services/smtpMailer";

export function createAccountFunctions(services: ServerServices): Callables<AccountApi> {
  return {
    requestSignInCode: createPublicCallable(services, requestSignInCode, MAIL_FUNCTION_OPTIONS),
    verifySignInCode: createPublicCallable(services, verifySignInCode),
    getAccount: createUserCallable(services, getAccount),
    updatePseudonym: createUserCallable(services, updatePseudonym),
  };
}
