import { createHash, randomBytes } from "node:crypto";

import { and, eq, isNull, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { tokens } from "./tables";

const TOKEN_BYTES = 32;

export type TokenRow = typeof tokens.$inferSelect;
export type TokenGrant = ({ role: "editor" } | { role: "centre"; recordsCentreId: string }) & {
  label?: string;
};

/** A token has 256 random bits, so a fast hash with no salt is sufficient. */
function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** Stores the hash of `token`. Storing the same token again changes nothing. */
export async function storeToken(
  database: Database,
  token: string,
  grant: TokenGrant,
): Promise<void> {
  await database
    .insert(tokens)
    .values({ ...grant, hash: hashToken(token) })
    .onConflictDoNothing();
}

/** Returns a new token. It cannot be read back later. */
export async function createToken(database: Database, grant: TokenGrant): Promise<string> {
  const token = `glannau_${randomBytes(TOKEN_BYTES).toString("base64url")}`;
  await storeToken(database, token, grant);
  return token;
}

export async function findActiveToken(
  database: Database,
  token: string,
): Promise<TokenRow | undefined> {
  const rows = await database
    .select()
    .from(tokens)
    .where(and(eq(tokens.hash, hashToken(token)), isNull(tokens.revokedAt)));
  return rows.at(0);
}

export function listTokens(database: Database): Promise<TokenRow[]> {
  return database.select().from(tokens).orderBy(tokens.id);
}

/** Returns false if no token has `tokenId`. */
export async function revokeToken(database: Database, tokenId: number): Promise<boolean> {
  const { rowCount } = await database
    .update(tokens)
    .set({ revokedAt: sql`coalesce(${tokens.revokedAt}, now())` })
    .where(eq(tokens.id, tokenId));
  return rowCount === 1;
}
