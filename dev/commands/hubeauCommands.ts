import { string } from "yup";

import type { DevCommand } from "@/dev/backend/DevContext";
import { runScheduledFunction } from "@/dev/backend/runScheduledFunction";
import { OUTAGE_KINDS } from "@/dev/hubeau/hubeauApp";
import { QUANTITIES } from "@/domain/readings/reading";
import { createDecimalSchema } from "@/domain/validation";

const quantitySchema = string().label("quantity").required().oneOf(QUANTITIES);
const valueSchema = createDecimalSchema().label("value").required();
const outageSchema = string()
  .label("kind")
  .required()
  .oneOf([...OUTAGE_KINDS, "off"] as const);

export const hubeauCommands: DevCommand[] = [
  {
    name: "reading",
    parameters: "<stationCode> <flow|height> <value>",
    description: "Publish a reading in m³/s or m on the fake Hub'Eau, then poll",
    async run({ config, hubeau }, [stationCode = "", quantity, value]) {
      hubeau.feedReading(
        stationCode.toUpperCase(),
        quantitySchema.validateSync(quantity),
        valueSchema.validateSync(value),
      );
      await runScheduledFunction(config, "pollReadings");
    },
  },
  {
    name: "outage",
    parameters: `<${OUTAGE_KINDS.join("|")}|off>`,
    description: "Start or end an outage of the fake Hub'Eau",
    async run({ hubeau }, [argument]) {
      const kind = outageSchema.validateSync(argument);
      hubeau.setOutage(kind === "off" ? null : kind);
    },
  },
  {
    name: "poll",
    parameters: "",
    description: "Poll Hub'Eau and evaluate the alert rules",
    run: ({ config }) => runScheduledFunction(config, "pollReadings"),
  },
];
