import { millisecondsInMinute } from "date-fns/constants";
import { number, string } from "yup";

import type { DevCommand } from "@/dev/backend/DevContext";
import { runScheduledFunction } from "@/dev/backend/runScheduledFunction";
import { createSeededUser } from "@/dev/seed/createSeededUser";
import { createTestUser } from "@/dev/seed/users";

const statusSchema = string()
  .label("status")
  .required()
  .oneOf(["free", "premium", "lapsed"] as const);

export const backendCommands: DevCommand[] = [
  {
    name: "user",
    parameters: "<free|premium|lapsed> [email]",
    description: "Create a login with no data",
    run: ({ services }, [status, email]) =>
      createTestUser(services, statusSchema.validateSync(status), email),
  },
  {
    name: "seeded-user",
    parameters: "<free|premium|lapsed> [email]",
    description: "Create a login with sample data",
    run: (context, [status, email]) =>
      createSeededUser(context, statusSchema.validateSync(status), email),
  },
  {
    name: "clock",
    parameters: "<minutes>",
    description: "Offset the server's clock from the real time; 0 resets it",
    async run({ services }, [minutes]) {
      const offsetMinutes = number().label("minutes").required().validateSync(minutes);
      services.clock.setTime(Date.now() + offsetMinutes * millisecondsInMinute);
    },
  },
  {
    name: "schedule",
    parameters: "<function>",
    description: "Run a scheduled function now",
    run: ({ config }, [name = ""]) => runScheduledFunction(config, name),
  },
  {
    name: "pushes",
    parameters: "<token>",
    description: "List the pushes sent to a device token",
    run: async ({ services }, [token = ""]) => services.push.listPushes(token),
  },
  {
    name: "mails",
    parameters: "<email>",
    description: "List the e-mails sent to an address",
    run: async ({ smtp }, [email = ""]) =>
      smtp.listMails(email).map(({ subject, text, attachments }) => ({
        subject,
        text,
        attachmentNames: attachments.map(({ filename }) => filename),
      })),
  },
];
