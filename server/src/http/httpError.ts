import type { ApiErrorBody } from "@glannau/core/api/errorBody";
import type { FastifyRequest } from "fastify";

/** An error that is sent to the client as an `ApiErrorBody`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly fields: ApiErrorBody["fields"];

  constructor(statusCode: number, code: string, message: string, fields?: ApiErrorBody["fields"]) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

/** Returns a 422 error whose message lists `fields`, the reason for each invalid field. */
export function createValidationError(fields: Record<string, string>): HttpError {
  const reasons = Object.entries(fields).map(([field, reason]) => `${field}: ${reason}`);
  return new HttpError(422, "validationFailed", reasons.join("; "), fields);
}

/** Returns a 415 error that names the content types that the route of `request` consumes. */
export function createMediaTypeError({ routeOptions }: FastifyRequest): HttpError {
  const contentTypes = routeOptions.schema?.consumes ?? ["application/json"];
  return new HttpError(
    415,
    "unsupportedMediaType",
    `Expected Content-Type ${contentTypes.join(" or ")}`,
  );
}
