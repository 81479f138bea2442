import { type Lazy, type Schema, ValidationError } from "yup";

import { ApiError } from "@/domain/api/ApiError";

const MAX_MESSAGE_LENGTH = 200;

/** Returns `input` as `schema` casts it, without unknown fields, or throws `invalid-input`. */
export function parseInput<Value>(schema: Schema<Value> | Lazy<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // Transforms such as `trim` run before the type check, and throw on a value of another type.
    if (error instanceof TypeError) {
      throw new ApiError(
        "invalid-input",
        `A field of the input has the wrong type: ${error.message}`,
      );
    }
    if (!ValidationError.isError(error)) throw error;
    const message = `${error.message}, received ${JSON.stringify(error.params?.originalValue)}`;
    throw new ApiError("invalid-input", message.slice(0, MAX_MESSAGE_LENGTH));
  }
}
