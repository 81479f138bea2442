import { initializeApp } from "firebase-admin/app";

import { PROJECT_ID } from "@/dev/backend/config";

export function initializeAdminApp(): void {
  // Without `serviceAccountId`, the SDK asks the cloud metadata address for one.
  initializeApp({ projectId: PROJECT_ID, serviceAccountId: "emulator@example.test" });
}
