import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { createMediaTypeError, createValidationError, HttpError } from "./httpError";
import { formatByteLimit } from "./limits";

function getFieldErrors({
  validation = [],
  validationContext = "body",
}: FastifyError): Record<string, string> {
  return Object.fromEntries(
    validation.map(({ instancePath, message = "Invalid value" }) => [
      instancePath.slice(1).replaceAll("/", ".") || validationContext,
      message,
    ]),
  );
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return createValidationError(getFieldErrors(error));

  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return new HttpError(500, "internalError", "Internal server error");
  if (statusCode === 413) {
    return new HttpError(
      413,
      "payloadTooLarge",
      `The body exceeds the limit of ${formatByteLimit(request.routeOptions.bodyLimit)}`,
    );
  }
  if (statusCode === 415) return createMediaTypeError(request);
  if (statusCode === 429) return new HttpError(429, "rateLimited", message);
  return new HttpError(422, "validationFailed", message);
}

/** Sends `error` as an `ApiErrorBody`. The details of an unexpected error go only to the log. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, fields } = toHttpError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, "request failed");
  void reply.code(statusCode).send({ code, message, fields });
}
