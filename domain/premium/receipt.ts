import { object, string } from "yup";

/** A receipt is one signed transaction or purchase token, which is a few kilobytes long. */
export const MAX_RECEIPT_LENGTH = 32_000;

export const receiptInputSchema = object({
  receipt: string().strict().required().max(MAX_RECEIPT_LENGTH),
});
