import { type ApiErrorBody, apiErrorBodySchema } from "@glannau/core/api/errorBody";
import type { z } from "zod";

import { getServices } from "@/services/services";

export type ApiFailure =
  | { kind: "network" | "timeout" | "invalidResponse" }
  | { kind: "status"; status: number; body: ApiErrorBody | undefined };

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, cause?: unknown) {
    super(`API request failed: ${JSON.stringify(failure)}`, { cause });
    this.failure = failure;
  }
}

export interface ApiRequest extends Pick<RequestInit, "method" | "headers" | "body" | "signal"> {
  /** Starts with a slash and includes any query string. */
  path: string;
  /** Covers the whole exchange, reading the response body included. */
  timeoutMs: number;
}

async function readJsonBody(response: Response): Promise<unknown> {
  const isJson = response.headers.get("content-type")?.includes("application/json");
  return isJson ? response.json() : undefined;
}

/**
 * Sends `request` and returns the result of `readBody` for a 2xx response. Every failure is an
 * `ApiError`. `readBody` must validate the body: on Android, expo/fetch resolves a truncated one.
 */
export async function sendRequest<Body>(
  request: ApiRequest,
  readBody: (response: Response) => Promise<Body>,
): Promise<Body> {
  const { path, timeoutMs, signal, ...init } = request;
  const { apiBaseUrl, fetch } = getServices();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener("abort", abortRequest);
  if (signal?.aborted) abortRequest();

  try {
    const response = await fetch(`${apiBaseUrl}${path}`, { ...init, signal: controller.signal });
    if (response.ok) return await readBody(response);

    const body = apiErrorBodySchema.safeParse(await readJsonBody(response)).data;
    throw new ApiError({ kind: "status", status: response.status, body });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // expo/fetch reports an abort as a generic FetchError, so only the signal identifies a timeout.
    throw new ApiError({ kind: controller.signal.aborted ? "timeout" : "network" }, error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}

/** Returns the response parsed by `schema`. Any other 2xx body, such as a Wi-Fi login page, is an `ApiError`. */
export function requestJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body> {
  return sendRequest(request, async (response) => {
    const result = schema.safeParse(await readJsonBody(response));
    if (!result.success) throw new ApiError({ kind: "invalidResponse" }, result.error);
    return result.data;
  });
}
