import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** PostgreSQL quotes the offending value in the messages of SQLSTATE class 22, "data exception". */
const DATA_EXCEPTION_CLASS = "22";

/** Returns a description of `error` with no SQL parameter in it, which may be personal data. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return error.errors.map(describeError).join("; ");
  if (error instanceof DatabaseError) {
    const message = error.code?.startsWith(DATA_EXCEPTION_CLASS) ? "data exception" : error.message;
    return `${message} (SQLSTATE ${error.code})`;
  }
  return error instanceof Error ? error.message : String(error);
}
