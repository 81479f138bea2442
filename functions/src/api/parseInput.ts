import { type Lazy, type Schema, ValidationError } from "yup";

import { ApiError } from "@/domain/api/ApiError";

const MAX_MESSAGE_LENGTH = 200;

/** Returns `input` as `schema` casts it, without unknown fields, or throws `invalid-input`. */
export function parseInput<Value>(schema: Schema<Value> | Lazy<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const message = `${error.message}, received ${JSON.stringify(error.params?.originalValue)}`;
    throw new ApiError("invalid-input", message.slice(0, MAX_MESSAGE_LENGTH));
  }
}
