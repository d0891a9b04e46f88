export type JsonObject = Record<string, unknown>;
export type JsonPath = readonly PropertyKey[];

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Formats `["fieldMarks", 0, "textCy"]` as `fieldMarks[0].textCy`. */
export function formatJsonPath(path: JsonPath): string {
  return path
    .map((key) => (typeof key === "number" ? `[${key}]` : `.${String(key)}`))
    .join("")
    .replace(/^\./, "");
}

/** Calls `visitObject` for `value` and every object nested in it. */
export function visitObjects(
  value: unknown,
  visitObject: (object: JsonObject, path: JsonPath) => void,
  path: JsonPath = [],
): void {
  if (typeof value !== "object" || value === null) return;
  if (isJsonObject(value)) visitObject(value, path);
  for (const [key, child] of Array.isArray(value) ? value.entries() : Object.entries(value)) {
    if (typeof child === "object") visitObjects(child, visitObject, [...path, key]);
  }
}
