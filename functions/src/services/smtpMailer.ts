import { createTransport } from "nodemailer";

import type { Mailer } from "@/functions/services/ServerServices";

const SMTP_TIMEOUT_MS = 15_000;

/** Options of each function that sends e-mail: a secret exists only in functions that list it. */
export const MAIL_FUNCTION_OPTIONS = { secrets: ["SMTP_URL"] };

/** `getSettings` is called for each message, because secrets are unreadable during deployment. */
export function createSmtpMailer(getSettings: () => { url: string; from: string }): Mailer {
  return {
    async sendMail(message) {
      const { url, from } = getSettings();
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from });
    },
  };
}
