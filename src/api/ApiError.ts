import { z } from 'zod/v3';

const errorBodySchema = z.object({ code: z.string(), outdatedSide: z.string().nullish() });

/** A request that failed. `code` is the server's error code, `offline` without a response, or `server_error`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
    /** From the `Retry-After` header. */
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`request failed with code=${code}, status=${status}`);
    this.name = 'ApiError';
  }
}

/**
 * Returns the code in an error response's parsed body; a proxy's error page has none. `update_required` is reported
 * as `server_outdated` when it is the server that needs the update.
 */
export function getErrorCode(body: unknown): string {
  const { data } = errorBodySchema.safeParse(body);
  return data?.outdatedSide === 'server' ? 'server_outdated' : (data?.code ?? 'server_error');
}

export function hasApiErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
