import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@/domain/account/credentials";
import type { Language } from "@/domain/language";

const MAIL_TEXTS = {
  fr: {
    subject: "est votre code Amont",
    instruction: "Saisissez ce code dans Amont :",
    validity: `Il est valable ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Ne le communiquez à personne.`,
    notice: "Vous n'avez rien demandé ? Vous pouvez ignorer ce message.",
  },
  en: {
    subject: "is your Amont code",
    instruction: "Enter this code in Amont:",
    validity: `It is valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    notice: "If you did not ask for it, you can ignore this message.",
  },
};

export function buildSignInMail(
  code: string,
  language: Language,
): { subject: string; text: string } {
  const { subject, instruction, validity, notice } = MAIL_TEXTS[language];
  return {
    // The code leads the subject, so that the mail app's notification shows it.
    subject: `${code} ${subject}`,
    text: [instruction, code, validity, notice].join("\n\n"),
  };
}
