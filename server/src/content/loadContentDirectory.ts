import type { Content } from "@glannau/core/content/content";

import { readEntries } from "./directory/readEntries";
import { assertNoErrors, formatIssue } from "./validation/issues";
import { validateContent } from "./validation/validateContent";

/**
 * Returns the content in `directory`, or throws an error that lists every fault by file, item and
 * field.
 */
export async function loadContentDirectory(
  directory: string,
  onWarning?: (message: string) => void,
): Promise<Content> {
  const { content, issues } = validateContent(await readEntries(directory));
  for (const issue of issues) {
    if (issue.isWarning) onWarning?.(formatIssue(issue));
  }
  assertNoErrors(issues);
  return content;
}
