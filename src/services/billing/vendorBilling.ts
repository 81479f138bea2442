import { noop } from "es-toolkit";

import { rejectMissingVendor } from "@/domain/api/missingVendor";
import type { Billing } from "@/services/billing/Billing";

/** No billing vendor is chosen. docs/deployment.md describes the adapter that belongs here. */
export const vendorBilling: Billing = {
  setUserId: noop,
  getPlans: () => rejectMissingVendor("Billing"),
  purchase: () => rejectMissingVendor("Billing"),
  restore: () => rejectMissingVendor("Billing"),
  onEntitlementChange: () => noop,
};
