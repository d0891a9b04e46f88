import { formatJsonPath, type JsonPath } from "../json";

/** One fault, such as a removed tide port, can invalidate thousands of items. */
export const MAX_LISTED_ERROR_COUNT = 50;

/** A fault in the field at `path`. */
export interface FieldIssue {
  path: JsonPath;
  message: string;
  /** A warning does not prevent a publish. */
  isWarning?: boolean;
}

export interface ContentIssue extends FieldIssue {
  /** Relative to the content directory. */
  filePath: string;
  itemId?: string;
}

export function formatIssueLocation({ filePath, itemId, path }: ContentIssue): string {
  const parts = [filePath];
  if (itemId !== undefined) parts.push(`item ${itemId}`);
  if (path.length > 0) parts.push(`field ${formatJsonPath(path)}`);
  return parts.join(", ");
}

export function formatIssue(issue: ContentIssue): string {
  return `${formatIssueLocation(issue)}: ${issue.message}`;
}

/** Returns `heading` above the first `MAX_LISTED_ERROR_COUNT` of `lines`. */
export function formatErrorList(heading: string, lines: string[]): string {
  const listedLines = lines.slice(0, MAX_LISTED_ERROR_COUNT);
  const omittedCount = lines.length - listedLines.length;
  if (omittedCount > 0) listedLines.push(`and ${omittedCount} more`);
  return [heading, ...listedLines].join("\n  ");
}

export function assertNoErrors(issues: ContentIssue[]): void {
  const errors = issues.filter((issue) => !issue.isWarning);
  if (errors.length > 0) {
    throw new Error(formatErrorList("The content is not valid:", errors.map(formatIssue)));
  }
}
