import { useMutation } from "@tanstack/react-query";
import { type FormikContextType, useFormik } from "formik";
import { useState } from "react";

import { useRequestCode } from "@/account/hooks/useRequestCode";
import { passwordSignInSchema } from "@/domain/account/credentials";
import { useServices } from "@/services/AppServices";

/** `newPassword` signs in with a code and sets the password in the same step. */
type SignInMethod = "code" | "password" | "newPassword";

export type SentCode = { email: string; shouldSetPassword: boolean };

type CredentialsForm = {
  form: FormikContextType<{ email: string; password: string }>;
  method: SignInMethod;
  selectMethod(method: SignInMethod): void;
  isPending: boolean;
  error: Error | null;
};

const emailFormSchema = passwordSignInSchema.pick(["email"]);

export function useCredentialsForm(
  initialEmail: string,
  onCodeSent: (sentCode: SentCode) => void,
): CredentialsForm {
  const { auth } = useServices();
  const [method, setMethod] = useState<SignInMethod>("code");
  const codeRequest = useRequestCode();
  const passwordSignIn = useMutation({
    mutationFn: ({ email, password }: { email: string; password: string }) =>
      auth.signInWithPassword(email, password),
  });
  const { isPending, error, reset } = method === "password" ? passwordSignIn : codeRequest;

  const form = useFormik({
    initialValues: { email: initialEmail, password: "" },
    validationSchema: method === "password" ? passwordSignInSchema : emailFormSchema,
    onSubmit(values) {
      if (isPending) return;
      const { email, password } = passwordSignInSchema.cast(values);
      if (method === "password") return passwordSignIn.mutate({ email, password });
      codeRequest.mutate(email, {
        onSuccess: () => onCodeSent({ email, shouldSetPassword: method === "newPassword" }),
      });
    },
  });

  function selectMethod(newMethod: SignInMethod): void {
    reset();
    void form.setTouched({}, false);
    setMethod(newMethod);
  }

  return { form, method, selectMethod, isPending, error };
}
