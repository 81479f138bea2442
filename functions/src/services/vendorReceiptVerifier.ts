import { rejectMissingVendor } from "@/domain/api/missingVendor";
import type { ReceiptVerifier } from "@/functions/services/ServerServices";

/** No billing vendor is chosen. docs/deployment.md describes the adapter that belongs here. */
export const vendorReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => rejectMissingVendor("Billing"),
};
