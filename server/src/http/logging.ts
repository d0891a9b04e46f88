import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from "fastify";

import { describeError } from "../describeError";

export interface LogStream {
  write: (line: string) => void;
}

/** Returns standard output, with the lines of each event-loop turn sent in one system call. */
export function createStdoutLogStream(): LogStream {
  const flushLines = (): void => process.stdout.uncork();
  process.on("exit", flushLines);
  return {
    write(line) {
      if (process.stdout.writableCorked === 0) {
        process.stdout.cork();
        setImmediate(flushLines);
      }
      process.stdout.write(line);
    },
  };
}

/** Writes one line for each request, when it ends. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = { req: request, res: reply, durationMs: Math.round(reply.elapsedTime) };
    if (error) request.log.error({ ...entry, err: error }, "request errored");
    else request.log.info(entry, "request completed");
  }
}

/**
 * Logs the route pattern, because a URL may hold a position. The client's address is omitted too.
 */
function serializeRequest({ method, routeOptions }: FastifyRequest): {
  method: string;
  route?: string;
} {
  return { method, route: routeOptions.url };
}

function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
  // A stack starts with the message, which for a failed query lists the SQL parameters.
  const stack = error.stack?.replace(error.message, "") ?? "";
  return { type: error.constructor.name, message: describeError(error), stack };
}

/**
 * A plugin that logs a failed query uses the error's message, which ends with the SQL parameters.
 */
function serializeMessage(message: unknown): string {
  return String(message).replace(/\nparams: .*/s, "");
}

/** Returns Fastify's options for writing JSON lines to `stream`, or for no log without one. */
export function createLoggingOptions(
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, "logger" | "logController"> {
  const serializers = { req: serializeRequest, err: serializeError, msg: serializeMessage };
  return {
    logger: stream && { stream, serializers },
    logController: new RequestLogController(),
  };
}
