import express from "express";
import getPort from "get-port";

import { LOOPBACK_HOST } from "@/dev/backend/config";
import { startHttpServer } from "@/dev/backend/httpServer";
import { createFunctions } from "@/functions/createFunctions";
import type { ServerServices } from "@/functions/services/ServerServices";

export type FunctionServer = { baseUrl: string; stop(): Promise<void> };

/** Serves the functions over HTTP from this process, without the Functions emulator. */
export async function startFunctionServer(services: ServerServices): Promise<FunctionServer> {
  const app = express().use(express.json({ limit: "10mb" }));
  for (const [name, handler] of Object.entries(createFunctions(services))) {
    // No function reads `rawBody`, the only field that Cloud Functions adds to a request.
    app.all(`/${name}`, (request, response) =>
      handler(Object.assign(request, { rawBody: Buffer.alloc(0) }), response),
    );
  }
  const port = await getPort({ host: LOOPBACK_HOST });
  const stop = await startHttpServer(app, port, LOOPBACK_HOST);
  return { baseUrl: `http://${LOOPBACK_HOST}:${port}`, stop };
}
