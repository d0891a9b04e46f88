import { apiErrorBodySchema } from "@glannau/core/api/errorBody";
import type { Content } from "@glannau/core/content/content";
import { type MediaFile, mediaFileSchema } from "@glannau/core/content/media";
import { type Notice, noticeSchema, noticesResponseSchema } from "@glannau/core/content/notice";
import { z } from "zod";

import { describeError } from "../../describeError";
import { parseEnvironment } from "../../environment";
import { formatByteLimit, MAX_UPLOAD_BYTES } from "../../http/limits";
import type { MediaKind } from "../../media/encodeMedia";
import type { NoticeRequest } from "../../notices/noticeRequest";
import {
  editorContentSchema,
  type PublishRequest,
  type PublishResponse,
  publishResponseSchema,
} from "../editorSchemas";

const editorEnvironmentSchema = z.object({
  API_URL: z.url({
    protocol: /^https?$/,
    error: "Expected the server's address, such as https://api.example.org",
  }),
  EDITOR_TOKEN: z.string("Expected the output of: npm run admin -- create-token editor").trim(),
});

type EditorEnvironment = z.infer<typeof editorEnvironmentSchema>;

export interface ServerContent {
  updatedAt: string;
  publicationTimes: string[];
  content: Content;
}

export interface EditorClient {
  getContent(): Promise<ServerContent>;
  putContent(request: PublishRequest): Promise<PublishResponse>;
  uploadMedia(kind: MediaKind, image: Blob): Promise<MediaFile>;
  listNotices(): Promise<Notice[]>;
  postNotice(request: NoticeRequest): Promise<Notice>;
  withdrawNotice(noticeId: string): Promise<Notice>;
}

function toJsonBlob(value: unknown): Blob {
  return new Blob([JSON.stringify(value)], { type: "application/json" });
}

async function sendRequest(
  { API_URL, EDITOR_TOKEN }: EditorEnvironment,
  method: string,
  path: string,
  body?: Blob,
): Promise<unknown> {
  // The server closes the connection on an oversized body, which fetch reports only as EPIPE.
  if (body && body.size > MAX_UPLOAD_BYTES) {
    throw new Error(
      `The upload of ${body.size} bytes exceeds the limit of ${formatByteLimit(MAX_UPLOAD_BYTES)}`,
    );
  }
  const url = API_URL.replace(/\/+$/, "") + path;
  const headers = { authorization: `Bearer ${EDITOR_TOKEN}` };
  const response = await fetch(url, { method, headers, body }).catch((error: Error) => {
    throw new Error(`Cannot reach API_URL ${API_URL}: ${describeError(error.cause ?? error)}`, {
      cause: error,
    });
  });
  if (!response.headers.get("content-type")?.includes("application/json")) {
    throw new Error(`${url} answered with status ${response.status} and no JSON. Check API_URL.`);
  }

  const json: unknown = await response.json();
  if (response.ok) return json;
  const reason = apiErrorBodySchema.safeParse(json).data?.message ?? response.statusText;
  throw new Error(`The server answered with status ${response.status}: ${reason}`);
}

/** Creates a client of the server at `API_URL` that authenticates with `EDITOR_TOKEN`. */
export function createEditorClient(
  variables: Record<string, string | undefined> = process.env,
): EditorClient {
  const environment = parseEnvironment(editorEnvironmentSchema, variables);
  const requestJson = (method: string, path: string, body?: Blob): Promise<unknown> =>
    sendRequest(environment, method, path, body);

  return {
    // Items are kept as stored: parsing them would drop any field that this checkout lacks.
    getContent: async () =>
      editorContentSchema.parse(await requestJson("GET", "/editor/content")) as ServerContent,
    putContent: async (request) =>
      publishResponseSchema.parse(await requestJson("PUT", "/editor/content", toJsonBlob(request))),
    uploadMedia: async (kind, image) =>
      mediaFileSchema.parse(await requestJson("POST", `/editor/media?kind=${kind}`, image)),
    listNotices: async () =>
      noticesResponseSchema.parse(await requestJson("GET", "/notices")).notices,
    postNotice: async (request) =>
      noticeSchema.parse(await requestJson("POST", "/editor/notices", toJsonBlob(request))),
    withdrawNotice: async (noticeId) =>
      noticeSchema.parse(
        await requestJson("DELETE", `/editor/notices/${encodeURIComponent(noticeId)}`),
      ),
  };
}
