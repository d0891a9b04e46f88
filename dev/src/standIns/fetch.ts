import snapshot from "../../../mobile/assets/content/snapshot.json";
import { device } from "../device";

const FIXED_UPDATED_AT = "2027-01-01T00:00:00.000Z";

function createContentResponse(): Response {
  const stampedContent = Object.entries(snapshot).map(([type, items]) => [
    type,
    items.map((item) => ({ ...item, updatedAt: FIXED_UPDATED_AT })),
  ]);
  return Response.json({
    ...Object.fromEntries(stampedContent),
    updatedAt: FIXED_UPDATED_AT,
    deleted: [],
  });
}

function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener("abort", () => reject(new Error("The request was aborted")));
  });
}

/** Calls the real server, or answers in its place, as the simulated network and server mode dictate. */
export async function fetchThroughDevice(url: string, init?: RequestInit): Promise<Response> {
  if (!device.isOnline) throw new TypeError("The simulated network is off");
  if (device.serverMode === "real") return fetch(url, init);

  const { pathname } = new URL(url);
  if (pathname === "/content") return createContentResponse();
  if (pathname === "/notices") return Response.json({ notices: [] });
  if (pathname === "/records") return Response.json({ records: [] });
  if (device.serverMode === "hang") return waitForAbort(init?.signal);
  if (device.serverMode === "500") {
    return Response.json({ code: "internalError", message: "Simulated failure" }, { status: 500 });
  }
  if (init?.body instanceof FormData) return Response.json({ photoIds: [...init.body.keys()] });

  // Derived from localId, so that a replay gets the same serverId, as it does from the real server.
  const { localId } = JSON.parse(String(init?.body)) as { localId: string };
  return Response.json({ serverId: localId });
}
