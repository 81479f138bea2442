import express, { type Express, type Request, type RequestHandler } from "express";

import type { FakeStation } from "@/dev/hubeau/FakeStation";
import { queryObservations } from "@/dev/hubeau/queryObservations";
import { queryStations } from "@/dev/hubeau/queryStations";
import type { Clock } from "@/functions/services/ServerServices";

const BASE_PATH = "/api/v2/hydrometrie";
const MAX_URL_LENGTH = 2083;
const MAINTENANCE_PAGE = "<html><body><h1>Service Unavailable</h1></body></html>";

/**
 * `error` is a 500 in JSON and `unavailable` a 503 in HTML. `html`, `empty` and `frozen` answer
 * 200, with a web page, no rows, or no new rows. `hang` never answers.
 */
export const OUTAGE_KINDS = ["error", "unavailable", "html", "empty", "frozen", "hang"] as const;

export type OutageKind = (typeof OUTAGE_KINDS)[number];

export type FakeHubeauState = {
  stations: FakeStation[];
  outage: { kind: OutageKind; startTime: number } | null;
  requestCount: number;
};

function getRequestUrl(request: Request): URL {
  return new URL(request.originalUrl, `http://${request.host}`);
}

function createFailureHandler(state: FakeHubeauState): RequestHandler {
  return (request, response, next) => {
    state.requestCount += 1;
    const kind = state.outage?.kind;
    if (kind === "hang") return;
    if (kind === "error") {
      response.status(500).json({ code: "Internal server error", message: "", field_errors: null });
    } else if (kind === "unavailable") {
      response.status(503).send(MAINTENANCE_PAGE);
    } else if (kind === "html") {
      response.status(200).send(MAINTENANCE_PAGE);
    } else if (getRequestUrl(request).href.length > MAX_URL_LENGTH) {
      response.sendStatus(414);
    } else {
      next();
    }
  };
}

export function createHubeauApp(state: FakeHubeauState, clock: Clock): Express {
  const listStations = (): FakeStation[] => (state.outage?.kind === "empty" ? [] : state.stations);

  const app = express();
  app.use(createFailureHandler(state));
  app.get(`${BASE_PATH}/referentiel/stations`, (request, response) => {
    const { status, body } = queryStations(listStations(), getRequestUrl(request));
    response.status(status).json(body);
  });
  app.get(`${BASE_PATH}/observations_tr`, (request, response) => {
    const now = clock.getTime();
    const publicationTime = state.outage?.kind === "frozen" ? state.outage.startTime : now;
    const url = getRequestUrl(request);
    const { status, body } = queryObservations(listStations(), url, { now, publicationTime });
    response.status(status).json(body);
  });
  return app;
}
