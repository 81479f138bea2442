import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { uniq } from "es-toolkit";
import type { SendMailOptions } from "nodemailer";

import { DEPARTMENT_NAMES } from "@/domain/geo/departments";
import type { PollutionReport, PollutionType } from "@/domain/reports/report";
import type { DepartmentContact } from "@/functions/reports/contacts";

const TYPE_LABELS: Record<PollutionType, string> = {
  oilFilm: "Film d'hydrocarbures",
  deadFish: "Poissons morts",
  foam: "Mousse",
  discharge: "Rejet",
  other: "Autre",
};

const OVERSEAS_TIME_ZONES: Record<string, string> = {
  "971": "America/Guadeloupe",
  "972": "America/Martinique",
  "973": "America/Cayenne",
  "974": "Indian/Reunion",
  "976": "Indian/Mayotte",
};

type ReportMailInput = {
  report: PollutionReport;
  /** The nearest department's contact is the addressee; the others are in copy. */
  contacts: DepartmentContact[];
  photo: Uint8Array;
  reporterEmail: string | undefined;
};

function formatDepartment(code: string): string {
  return `${DEPARTMENT_NAMES[code]} (${code})`;
}

function formatLocalTime({ takenAt, departmentCode }: PollutionReport): string {
  const timeZone = OVERSEAS_TIME_ZONES[departmentCode] ?? "Europe/Paris";
  return format(takenAt, "dd/MM/yyyy 'à' HH:mm", { in: tz(timeZone) });
}

function formatLocation(report: PollutionReport): string[] {
  const { accuracyMetres, departmentCode, nearbyDepartmentCodes } = report;
  const lat = report.lat.toFixed(5);
  const lon = report.lon.toFixed(5);
  const accuracy = accuracyMetres === null ? "" : ` (à ${Math.ceil(accuracyMetres)} m près)`;
  const neighbours = nearbyDepartmentCodes.map(formatDepartment).join(", ");
  return [
    `Département : ${formatDepartment(departmentCode)}`,
    ...(neighbours ? [`À moins de 3 km, donc peut-être concerné : ${neighbours}`] : []),
    `Latitude, longitude (WGS 84) : ${lat}, ${lon}${accuracy}`,
    `Carte : https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`,
  ];
}

/** Quotes every line, so that a note cannot pass for one of the message's own fields. */
function formatNote(note: string): string[] {
  if (note === "") return [];
  const lines = note.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/);
  return ["Commentaire du témoin :", ...lines.map((line) => `> ${line}`), ""];
}

/** Builds a plain-text message: no text of the user reaches a header or is read as markup. */
export function buildReportMail(input: ReportMailInput): SendMailOptions {
  const { report, contacts, photo, reporterEmail } = input;
  const [to, ...cc] = uniq(contacts.map(({ email }) => email));
  const typeLabel = TYPE_LABELS[report.type];
  const lines = [
    "Bonjour,",
    "",
    "Un témoin vous signale une pollution de cours d'eau avec l'application Amont.",
    "",
    `Type : ${typeLabel}`,
    `Photo jointe, prise le ${formatLocalTime(report)} (heure locale)`,
    ...formatLocation(report),
    "",
    ...formatNote(report.note),
    reporterEmail
      ? `Pour joindre le témoin, répondez à ce message ou écrivez à ${reporterEmail}`
      : "Le témoin n'a pas souhaité communiquer son adresse.",
    "",
    "L'heure et la position proviennent du téléphone du témoin. Amont ne vérifie pas les faits.",
    `Référence : ${report.id}`,
  ];
  return {
    to,
    cc,
    replyTo: reporterEmail,
    subject: `Signalement de pollution : ${typeLabel} – ${formatDepartment(report.departmentCode)}`,
    text: lines.join("\n"),
    attachments: [{ filename: `pollution-${report.id}.jpg`, content: Buffer.from(photo) }],
  };
}
