import type { FastifyReply, FastifyRequest } from "fastify";

import type { Database } from "../database/database";
import { HttpError } from "../http/httpError";
import { findActiveToken, type TokenRow } from "./tokens";

declare module "fastify" {
  interface FastifyRequest {
    /** Set by `requireCentre`; read it with `getRecordsCentreId`. */
    recordsCentreId: string | null;
  }
}

/**
 * An `onRequest` hook, so that a request without a valid token is refused before its body is read.
 */
type RouteGuard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function requireRole(database: Database, role: TokenRow["role"]): RouteGuard {
  return async (request, reply) => {
    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "");
    const token = bearer && (await findActiveToken(database, bearer[1]));
    if (!token) {
      void reply.header("www-authenticate", "Bearer");
      throw new HttpError(401, "unauthorized", "The bearer token is missing, unknown or revoked");
    }
    if (token.role !== role) {
      throw new HttpError(403, "forbidden", `This route needs the role ${role}, not ${token.role}`);
    }
    request.recordsCentreId = token.recordsCentreId;
    void reply.header("cache-control", "no-store");
  };
}

export function requireEditor(database: Database): RouteGuard {
  return requireRole(database, "editor");
}

export function requireCentre(database: Database): RouteGuard {
  return requireRole(database, "centre");
}

/** Returns the id of the centre whose token made `request`. */
export function getRecordsCentreId({ recordsCentreId }: FastifyRequest): string {
  if (recordsCentreId === null) throw new Error("The route lacks the requireCentre guard");
  return recordsCentreId;
}
