import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { initializeApp } from "firebase-admin/app";

import { saveContacts } from "@/functions/reports/contacts";
import { decodeText } from "@/scripts/contacts/decodeText";
import { parseContacts } from "@/scripts/contacts/parseContacts";

const USAGE = `Usage: npm run contacts:import -- <file.csv> (--project <id> [--replace] | --dry-run)

The file needs the columns department_code, service_name and email.

  --project <id>  The Firebase project in which contacts are added or updated
  --replace       Also delete the contacts of departments that the file omits
  --dry-run       Print the file's contacts and write nothing`;

async function importContacts(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: "string" },
      replace: { type: "boolean" },
      "dry-run": { type: "boolean" },
      help: { type: "boolean" },
    },
  });
  if (options.help) return console.log(USAGE);
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new Error(USAGE);

  const contacts = parseContacts(decodeText(await readFile(filePath)));
  if (options["dry-run"]) {
    for (const { departmentCode, email, serviceName } of contacts) {
      console.log([departmentCode, email, serviceName].join("\t"));
    }
    return;
  }

  if (!options.project) throw new Error(USAGE);
  initializeApp({ projectId: options.project });
  await saveContacts(contacts, { deletesOthers: options.replace });
  console.log(`Imported ${contacts.length} contacts into ${options.project}.`);
}

importContacts().catch((error: unknown) => {
  console.error(`Nothing was imported.\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
});
