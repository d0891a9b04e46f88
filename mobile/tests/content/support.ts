import { buildContent } from "@glannau/core/content/collections";

import { BUNDLED_STATE } from "@/content/bundledContent";

export const BUNDLED = BUNDLED_STATE.content;
const FIRST_UPDATED_AT = "2027-02-01T09:00:00.000Z";
export const PHOTO_PATHS = [`/media/${"a".repeat(64)}`, `/media/${"b".repeat(64)}`];

/** Returns a `GET /content` response that is empty apart from `fields`. */
export function createContentResponse(fields = {}) {
  return Response.json({
    ...buildContent(() => []),
    updatedAt: FIRST_UPDATED_AT,
    deleted: [],
    ...fields,
  });
}

/** Returns a response with one species whose photos have 300 KB each. */
export function createPhotoContentResponse(photos = PHOTO_PATHS) {
  return createContentResponse({
    species: [{ ...BUNDLED.species[0], photos }],
    media: photos.map((path) => ({ path, byteCount: 300_000 })),
  });
}

export function createJpegResponse(byteCount = 300_000) {
  return new Response(new Uint8Array(byteCount), { headers: { "content-type": "image/jpeg" } });
}

export function createLoginPageResponse() {
  return new Response("<html>Log in</html>", { headers: { "content-type": "text/html" } });
}

export function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Aborted"))),
  );
}
