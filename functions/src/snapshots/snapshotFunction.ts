import { gunzipSync } from "node:zlib";

import { type HttpsFunction, onRequest } from "firebase-functions/https";

import { getSnapshotRef, type SnapshotName } from "@/functions/snapshots/snapshotStore";

/** Creates a public function that answers a GET with the snapshot `name`, as it is stored. */
export function createSnapshotFunction(
  name: SnapshotName,
  { maxAgeSeconds }: { maxAgeSeconds: number },
): HttpsFunction {
  return onRequest({ cors: "*", invoker: "public" }, async (request, response) => {
    if (request.method !== "GET" && request.method !== "HEAD") {
      response.status(405).set("Allow", "GET, HEAD").json({ error: "The method must be GET" });
      return;
    }
    const snapshot = (await getSnapshotRef(name).get()).data();
    if (!snapshot) {
      response.status(503).json({ error: "The first poll has not finished" });
      return;
    }

    // `send` answers 304 when the request's If-None-Match holds this ETag.
    response.set("ETag", `W/"${snapshot.hash}"`);
    response.set("Cache-Control", `public, max-age=${maxAgeSeconds}`);
    response.type("json").vary("Accept-Encoding");
    if (request.acceptsEncodings("gzip")) {
      response.set("Content-Encoding", "gzip").send(snapshot.gzippedJson);
    } else {
      response.send(gunzipSync(snapshot.gzippedJson));
    }
  });
}
