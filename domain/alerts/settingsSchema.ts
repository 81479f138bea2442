import { boolean, type Lazy, lazy, object, ref, string } from "yup";

import { ALERT_DIRECTIONS, type AlertSettings } from "@/domain/alerts/rule";
import { QUANTITIES, type Quantity } from "@/domain/readings/reading";
import { stationCodeSchema } from "@/domain/stations/station";
import { createDecimalSchema, timeZoneSchema } from "@/domain/validation";

export type ValueRange = { min: number; max: number };

export const DEFAULT_THRESHOLD_M3S = 0.2;

export const THRESHOLD_RANGE_M3S: ValueRange = { min: 0.1, max: 5 };

/** A height is measured from the gauge's own zero, which can be sea level or above the water. */
export const LEVEL_RANGES: Record<Quantity, ValueRange> = {
  flow: { min: 0.001, max: 20_000 },
  height: { min: -100, max: 3000 },
};

const timeOfDaySchema = string().matches(/^([01]\d|2[0-3]):[0-5]\d$/);

const commonSchema = object({
  stationCode: stationCodeSchema,
  enabled: boolean().required(),
  direction: string().required().oneOf(ALERT_DIRECTIONS),
  quietStart: timeOfDaySchema.nullable().default(null),
  quietEnd: timeOfDaySchema
    .nullable()
    .default(null)
    .when("quietStart", {
      is: null,
      then: (schema) => schema.oneOf([null], "quietEnd must be null when quietStart is null"),
      otherwise: (schema) =>
        schema.required().notOneOf([ref("quietStart")], "quietEnd must differ from quietStart"),
    }),
  timeZone: timeZoneSchema,
});

const changeSchema = commonSchema.shape({
  kind: string()
    .required()
    .oneOf(["change"] as const, "kind must be change or level"),
  thresholdM3s: createDecimalSchema()
    .required()
    .min(THRESHOLD_RANGE_M3S.min)
    .max(THRESHOLD_RANGE_M3S.max),
});

const levelSchema = commonSchema.shape({
  kind: string()
    .required()
    .oneOf(["level"] as const),
  quantity: string().required().oneOf(QUANTITIES),
  levelValue: createDecimalSchema()
    .required()
    .when("quantity", ([quantity], schema) => {
      const { min, max } = LEVEL_RANGES[quantity === "height" ? "height" : "flow"];
      return schema.min(min).max(max);
    }),
});

export const alertSettingsSchema: Lazy<AlertSettings> = lazy((input?: { kind?: unknown } | null) =>
  input?.kind === "level" ? levelSchema : changeSchema,
);
