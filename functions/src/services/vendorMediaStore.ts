import { rejectMissingVendor } from "@/domain/api/missingVendor";
import type { MediaStore } from "@/functions/services/ServerServices";

/** No storage vendor is chosen. docs/deployment.md describes the adapter that belongs here. */
export const vendorMediaStore: MediaStore = {
  put: () => rejectMissingVendor("MediaStore"),
  get: () => rejectMissingVendor("MediaStore"),
  delete: () => rejectMissingVendor("MediaStore"),
};
