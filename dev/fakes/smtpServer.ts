import { EventEmitter } from "node:events";

import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { LOOPBACK_HOST } from "@/dev/backend/config";

export type ReceivedMail = ParsedMail & { recipients: string[] };

export type SmtpServer = {
  /** Returns the messages delivered to `address`, oldest first. */
  listMails(address: string): ReceivedMail[];
  onMail(listener: (mail: ReceivedMail) => void): void;
  stop(): Promise<void>;
};

/** Starts an SMTP server that keeps every message in memory and relays none. */
export async function startSmtpServer(port: number): Promise<SmtpServer> {
  const mails: ReceivedMail[] = [];
  const emitter = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then((parsedMail) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        const mail = { ...parsedMail, recipients };
        mails.push(mail);
        emitter.emit("mail", mail);
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => server.listen(port, LOOPBACK_HOST, resolve));
  return {
    listMails: (address) => mails.filter((mail) => mail.recipients.includes(address)),
    onMail: (listener) => emitter.on("mail", listener),
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
