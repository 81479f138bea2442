import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useLanguage } from "@/i18n/language";
import { useServices } from "@/services/AppServices";

/** Returns a mutation that e-mails a sign-in code to the address that it is given. */
export function useRequestCode(): UseMutationResult<null, Error, string> {
  const { backend } = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) => backend.call("requestSignInCode", { email, language }),
  });
}
