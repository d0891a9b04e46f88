import { z } from "zod";

import { DEFAULT_RATE_LIMIT_PER_MINUTE } from "./http/limits";

const DATABASE_URL_MESSAGE = "Expected a URL such as postgresql://user:password@host/glannau";

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("0.0.0.0"),
  /** true, false, or the proxies' addresses and CIDR ranges, separated by commas. */
  TRUST_PROXY: z
    .union([z.stringbool(), z.string().regex(/\D/, "Expected true, false or addresses")])
    .default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(DEFAULT_RATE_LIMIT_PER_MINUTE),
});

/**
 * Parses `variables` by `schema`, treating an empty variable as unset. The error names each invalid
 * one.
 */
export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
  variables: Record<string, string | undefined>,
): Environment {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== "")),
  );
  if (result.success) return result.data;

  const reasons = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new Error(`Invalid environment. ${reasons.join("; ")}`);
}
