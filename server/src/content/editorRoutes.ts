import { isContentEmpty } from "@glannau/core/content/collections";
import { type Content, CONTENT_TYPES } from "@glannau/core/content/content";
import { getItemMediaPaths } from "@glannau/core/content/media";

import { requireEditor } from "../auth/guards";
import type { Database } from "../database/database";
import { createValidationError } from "../http/httpError";
import { MAX_UPLOAD_BYTES } from "../http/limits";
import type { RoutePlugin } from "../http/routePlugin";
import { listMediaFiles } from "../media/mediaQueries";
import { getItemFilePath } from "./directory/layout";
import { editorContentSchema, publishRequestSchema, publishResponseSchema } from "./editorSchemas";
import { publishContent } from "./publishContent";
import { getPublishedState } from "./publishedContent";
import {
  type ContentIssue,
  formatIssueLocation,
  MAX_LISTED_ERROR_COUNT,
} from "./validation/issues";
import { toEntries, type UnvalidatedContent, validateContent } from "./validation/validateContent";

async function findMissingMedia(database: Database, content: Content): Promise<ContentIssue[]> {
  const storedPaths = new Set((await listMediaFiles(database)).map(({ path }) => path));
  return CONTENT_TYPES.flatMap((type) =>
    content[type].flatMap((item) =>
      getItemMediaPaths(item)
        .filter((mediaPath) => !storedPaths.has(mediaPath))
        .map((mediaPath) => ({
          filePath: getItemFilePath(type, item.id),
          itemId: item.id,
          path: [],
          message: `${mediaPath} has not been uploaded to this server`,
        })),
    ),
  );
}

async function parseContent(database: Database, input: UnvalidatedContent): Promise<Content> {
  const { content, issues } = validateContent(toEntries(input));
  const errors = [...issues, ...(await findMissingMedia(database, content))]
    .filter((issue) => !issue.isWarning)
    .slice(0, MAX_LISTED_ERROR_COUNT);
  if (errors.length > 0) {
    throw createValidationError(
      Object.fromEntries(errors.map((issue) => [formatIssueLocation(issue), issue.message])),
    );
  }
  if (isContentEmpty(content)) {
    throw createValidationError({ content: "Expected at least one item" });
  }
  return content;
}

export const editorContentRoutes: RoutePlugin = async (server, { database, getNow }) => {
  server.get(
    "/editor/content",
    {
      onRequest: requireEditor(database),
      schema: {
        summary: "Get the published content for editing",
        response: { 200: editorContentSchema },
      },
    },
    async () => {
      const { updatedAt, publicationTimes, content } = await getPublishedState(database);
      return { updatedAt, publicationTimes, content };
    },
  );

  server.put(
    "/editor/content",
    {
      onRequest: requireEditor(database),
      bodyLimit: MAX_UPLOAD_BYTES,
      schema: {
        summary: "Replace the published content, all or nothing",
        body: publishRequestSchema,
        response: { 200: publishResponseSchema },
      },
    },
    async ({ body: { content, ...options } }) =>
      publishContent(database, await parseContent(database, content), {
        ...options,
        now: getNow(),
      }),
  );
};
