import { number, object, string } from "yup";

import { createPersistedStore } from "@/storage/persistedStore";

const requestSchema = object({ userId: string().required(), sentAt: number().required() });

/** The account deletion that this phone has requested, until its outcome is known. */
export const deletionStore = createPersistedStore(
  "deletion",
  object({ request: requestSchema.nullable().default(null) }),
);
