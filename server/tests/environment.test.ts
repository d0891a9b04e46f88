import { expect, it } from "vitest";

import { parseEnvironment, serverEnvironmentSchema } from "../src/environment";

const DATABASE_URL = "postgresql://localhost/glannau";

it("applies the defaults to unset and empty variables", () => {
  expect(parseEnvironment(serverEnvironmentSchema, { DATABASE_URL, PORT: "" })).toEqual({
    DATABASE_URL,
    PORT: 3000,
    HOST: "0.0.0.0",
    TRUST_PROXY: false,
    RATE_LIMIT_PER_MINUTE: 1200,
  });
});

it.each([
  ["true", true],
  ["false", false],
  ["10.0.0.0/8", "10.0.0.0/8"],
])("reads TRUST_PROXY=%s", (TRUST_PROXY, expected) => {
  expect(parseEnvironment(serverEnvironmentSchema, { DATABASE_URL, TRUST_PROXY }).TRUST_PROXY).toBe(
    expected,
  );
});

it.each([
  ["DATABASE_URL", undefined],
  ["PORT", "http"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["TRUST_PROXY", "2"],
])("names %s when it is %s", (name, value) => {
  expect(() => parseEnvironment(serverEnvironmentSchema, { DATABASE_URL, [name]: value })).toThrow(
    `${name}:`,
  );
});
