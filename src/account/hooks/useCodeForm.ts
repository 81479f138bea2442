import { useMutation } from "@tanstack/react-query";
import { type FormikContextType, useFormik } from "formik";
import { useEffect } from "react";
import { object } from "yup";

import {
  codeSignInSchema,
  newPasswordSchema,
  signInCodeSchema,
} from "@/domain/account/credentials";
import { useServices } from "@/services/AppServices";

const codeFormSchema = object({ code: signInCodeSchema });
const passwordFormSchema = codeFormSchema.shape({ newPassword: newPasswordSchema.required() });

type Values = { code: string; newPassword: string | null };

type CodeForm = {
  form: FormikContextType<Values>;
  isPending: boolean;
  error: Error | null;
  clearCode(): void;
};

/** Exchanges the code sent to `email` for a session. */
export function useCodeForm(
  email: string,
  shouldSetPassword: boolean,
  onSuccess?: () => void,
): CodeForm {
  const { auth, backend } = useServices();
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(values: Values) {
      const input = codeSignInSchema.cast({ ...values, email });
      const { customToken } = await backend.call("verifySignInCode", input);
      await auth.signInWithToken(customToken);
    },
  });
  const form = useFormik<Values>({
    initialValues: { code: "", newPassword: shouldSetPassword ? "" : null },
    validationSchema: shouldSetPassword ? passwordFormSchema : codeFormSchema,
    onSubmit(values) {
      if (!isPending) mutate(values, { onSuccess });
    },
  });

  const { submitForm, values } = form;
  useEffect(() => {
    if (!shouldSetPassword && signInCodeSchema.isValidSync(values.code)) void submitForm();
  }, [shouldSetPassword, values.code, submitForm]);

  function clearCode(): void {
    reset();
    form.resetForm({ values: { ...values, code: "" } });
  }

  return { form, isPending, error, clearCode };
}
