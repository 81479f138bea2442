import { object, string } from "yup";

import type { Position } from "@/domain/geo/position";

export type Station = Position & {
  code: string;
  /** The town, then any locality or river branch: "Germagnat · Lasserra". */
  name: string;
  /** With its article: "L'Ain". */
  river: string;
  /** Null for a station outside France. */
  departmentCode: string | null;
  active: boolean;
};

export const stationCodeSchema = string()
  .required()
  .matches(/^[0-9A-Z]{10}$/);

export const stationInputSchema = object({ stationCode: stationCodeSchema });

export function formatStationLabel(station: Pick<Station, "river" | "name">): string {
  return `${station.river} · ${station.name}`;
}
