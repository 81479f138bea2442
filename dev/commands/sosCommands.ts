import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { number } from "yup";

import { DEV_POSITION } from "@/dev/backend/config";
import type { DevCommand } from "@/dev/backend/DevContext";
import { createDirectClient } from "@/dev/backend/directClient";
import { createVisibleUser, offsetPosition } from "@/dev/seed/nearbyUsers";
import { createTestUser } from "@/dev/seed/users";
import { type Position, positionSchema } from "@/domain/geo/position";
import { type DistressAlert, getDistressCollection } from "@/functions/sos/distressStore";

const countSchema = number().label("count").integer().min(1).max(20).default(2);

function parseCenter([lat, lon]: string[]): Position {
  return lat === undefined ? DEV_POSITION : positionSchema.validateSync({ lat, lon });
}

/** Returns the alert `alertId`, or the newest alert if `alertId` is undefined. */
async function requireAlert(alertId: string | undefined): Promise<DistressAlert> {
  const alerts = getDistressCollection();
  const query = alertId ? alerts.where("id", "==", alertId) : alerts.orderBy("createdAt", "desc");
  const alert = (await query.limit(1).get()).docs[0]?.data();
  if (!alert) throw new Error(`No distress alert found for id ${alertId ?? "(newest)"}`);
  return alert;
}

export const sosCommands: DevCommand[] = [
  {
    name: "nearby",
    parameters: "[count] [lat lon]",
    description: "Create visible users around a position for 15 minutes",
    async run({ services }, [count, ...coordinates]) {
      const center = parseCenter(coordinates);
      const positions = range(countSchema.validateSync(count)).map((index) =>
        offsetPosition(center, 2_400 + (index % 3) * 1_000, 15 + index * 170),
      );
      return Promise.all(positions.map((position) => createVisibleUser(services, position)));
    },
  },
  {
    name: "distress",
    parameters: "[lat lon]",
    description: 'Send an SOS from 2 km away; turn on "Visible to others" on the Map first',
    async run({ services }, coordinates) {
      const position = offsetPosition(parseCenter(coordinates), 2_000, 45);
      const sender = await createTestUser(services, "premium");
      return sender.call("sendDistressAlert", {
        id: randomUUID(),
        position: { ...position, accuracyMetres: 12 },
        message: "Bloqué sur un banc de graviers, l'eau monte.",
      });
    },
  },
  {
    name: "distress-acknowledge",
    parameters: "[id]",
    description: "Acknowledge an SOS, by default the newest, as one of its recipients",
    async run({ services }, [alertId]) {
      const { id, recipientIds, helperIds } = await requireAlert(alertId);
      const uid = recipientIds.find((recipientId) => !helperIds.includes(recipientId));
      if (!uid) throw new Error(`Distress alert ${id} has no recipient left to acknowledge it`);
      return createDirectClient(services, { uid })("acknowledgeDistressAlert", { id });
    },
  },
  {
    name: "distress-cancel",
    parameters: "[id]",
    description: "Cancel an SOS, by default the newest, as its sender",
    async run({ services }, [alertId]) {
      const { id, senderId } = await requireAlert(alertId);
      return createDirectClient(services, { uid: senderId })("cancelDistressAlert", { id });
    },
  },
];
