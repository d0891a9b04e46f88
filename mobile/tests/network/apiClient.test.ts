import { z } from "zod";

import { requestJson } from "@/network/apiClient";

import { installTestServices } from "../support/services";

const TIMEOUT_MS = 20;

jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] });

function sendTestRequest(fetch, signal = undefined) {
  installTestServices({ fetch });
  return requestJson(
    { path: "/health", timeoutMs: TIMEOUT_MS, signal },
    z.object({ id: z.string() }),
  );
}

function createResponse(body, contentType, status = 200) {
  return new Response(body, { status, headers: { "content-type": contentType } });
}

it("returns the parsed body of a 2xx response", async () => {
  const request = sendTestRequest(async () => createResponse('{"id":"a"}', "application/json"));

  await expect(request).resolves.toEqual({ id: "a" });
});

it("rejects a Wi-Fi login page that answers 200", async () => {
  const request = sendTestRequest(async () => createResponse("<html>", "text/html"));

  await expect(request).rejects.toMatchObject({ failure: { kind: "invalidResponse" } });
});

it("reports the status and code of a refusal", async () => {
  const request = sendTestRequest(async () =>
    createResponse('{"code":"rateLimited","message":""}', "application/json", 429),
  );

  await expect(request).rejects.toMatchObject({
    failure: { status: 429, body: { code: "rateLimited" } },
  });
});

it("aborts a request after timeoutMs", async () => {
  const request = sendTestRequest(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );

  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ failure: { kind: "timeout" } });
});

it("rejects a truncated JSON body, which Android delivers without an error", async () => {
  const request = sendTestRequest(async () => createResponse('{"id":"a', "application/json"));

  await expect(request).rejects.toMatchObject({ failure: { kind: "network" } });
});

it("passes fetch an aborted signal if the caller's is already aborted", async () => {
  const fetch = jest.fn().mockRejectedValue(new Error("Aborted"));

  await expect(sendTestRequest(fetch, AbortSignal.abort())).rejects.toThrow("API request failed");

  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
