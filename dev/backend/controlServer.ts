import express from "express";

import type { DevContext } from "@/dev/backend/DevContext";
import { startHttpServer } from "@/dev/backend/httpServer";
import { runCommand } from "@/dev/commands/runCommand";

/** Serves the fake media store's files and runs the commands that `sendCommand` posts. */
export function startControlServer(context: DevContext): Promise<() => Promise<void>> {
  const app = express();
  app.use((_request, response, next) => {
    response.set("Access-Control-Allow-Origin", "*");
    next();
  });
  app.use("/media", express.static(context.services.mediaStore.directory));
  app.post("/commands", express.json({ type: "*/*" }), async (request, response) => {
    try {
      response.json((await runCommand(context, request.body)) ?? null);
    } catch (error) {
      response.status(400).send(error instanceof Error ? error.message : String(error));
    }
  });
  return startHttpServer(app, context.config.ports.control, context.config.host);
}
