import { rejectMissingVendor } from "@/domain/api/missingVendor";
import type { Push } from "@/functions/services/ServerServices";

/** No push vendor is chosen. docs/deployment.md describes the adapter that belongs here. */
export const vendorPush: Push = {
  send: () => rejectMissingVendor("Push"),
};
