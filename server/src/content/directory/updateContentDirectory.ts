import type { Content } from "@glannau/core/content/content";

import { type ContentChange, diffContent } from "../diffContent";
import { loadContentDirectory } from "../loadContentDirectory";
import { assertNoErrors } from "../validation/issues";
import { toEntries, type UnvalidatedContent, validateContent } from "../validation/validateContent";
import { writeChanges } from "./writeChanges";

type Replacements = Partial<UnvalidatedContent>;

/**
 * Replaces the types that `getReplacements` returns. Nothing is written unless the result is valid.
 */
export async function updateContentDirectory(
  directory: string,
  getReplacements: (content: Content) => Replacements | Promise<Replacements>,
): Promise<ContentChange[]> {
  const previous = await loadContentDirectory(directory);
  const { content, issues } = validateContent(
    toEntries({ ...previous, ...(await getReplacements(previous)) }),
  );
  assertNoErrors(issues);

  const changes = diffContent(previous, content);
  await writeChanges(directory, previous, changes);
  return changes;
}
