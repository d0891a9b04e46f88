export function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "content-type": "application/json" },
  });
}

export function createErrorResponse(status, code = "internalError", fields = undefined) {
  return createJsonResponse({ code, message: "Test error", fields }, status);
}

export function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Aborted"))),
  );
}

/** The two report routes. Override one request with `fetch.mockImplementationOnce`. */
export function createFakeServer() {
  const postedReports = [];
  const postedPhotoIds = [];

  async function handleRequest(url, { body }) {
    if (url.endsWith("/photos")) {
      const photoIds = [...body.keys()];
      postedPhotoIds.push(...photoIds);
      return createJsonResponse({ photoIds });
    }
    if (!url.endsWith("/reports")) throw new TypeError("Network request failed");

    const report = JSON.parse(body);
    postedReports.push(report);
    return createJsonResponse({ serverId: `server-${report.localId}` });
  }

  const fetch = jest.fn(handleRequest);

  /** Handles the next request, and withholds its response until the returned function is called. */
  function delayNextResponse() {
    let sendResponse;
    const delay = new Promise((resolve) => (sendResponse = resolve));
    fetch.mockImplementationOnce(async (url, init) => {
      const response = await handleRequest(url, init);
      await delay;
      return response;
    });
    return sendResponse;
  }

  function dropNextResponse() {
    fetch.mockImplementationOnce(async (url, init) => {
      await handleRequest(url, init);
      throw new TypeError("Network request failed");
    });
  }

  return {
    fetch,
    handleRequest,
    delayNextResponse,
    dropNextResponse,
    postedReports,
    postedPhotoIds,
    getPostedValues: (field) => postedReports.map((report) => report[field]),
  };
}
