import { readFileSync } from "node:fs";

import { initializeAdminApp } from "@/dev/backend/adminApp";
import { createDevServices } from "@/dev/functions/createDevServices";
import { createFunctions } from "@/functions/createFunctions";

initializeAdminApp();

// The emulator lists the functions with an empty environment, so the configuration is a file.
module.exports = createFunctions(
  createDevServices(JSON.parse(readFileSync("backend.json", "utf8"))),
);
