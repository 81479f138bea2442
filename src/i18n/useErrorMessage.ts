import { useTranslation } from "react-i18next";

import { getErrorReason } from "@/domain/api/ApiError";

/** Returns a function that gives the user's text for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("errors");
  return (error) => t(getErrorReason(error));
}
