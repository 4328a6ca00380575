import { ApiError, hasApiErrorCode } from './ApiError';

/** The limit of a request that checks an outcome, after the request itself may have taken 30 s to fail. */
export const RECONCILIATION_TIMEOUT_MS = 10_000;

/** Whether the server may have handled the request although its answer never arrived. */
export function isResponseLost(error: ApiError): boolean {
  return error.status === null || error.code === 'server_error';
}

/**
 * Sends a request that may take effect without the phone hearing of it. After a failure, `findResult` asks the server
 * and resolves to the result if this or an earlier attempt took effect, else to null.
 */
export async function sendAndReconcile<Result>(
  send: () => Promise<Result>,
  findResult: (error: ApiError) => Promise<Result | null>,
): Promise<Result> {
  try {
    return await send();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const result = await findResult(error).catch((cause: unknown) => {
      // The user needs the reason for which their own request failed.
      throw Object.assign(error, { cause });
    });
    if (result === null) throw error;
    return result;
  }
}

/** For an idempotent request. `doneCode` is the error with which the server says that it has already taken effect. */
export async function repeatAfterLostResponse(
  send: (options?: { timeout: number }) => Promise<unknown>,
  doneCode?: string,
): Promise<void> {
  async function attempt(options?: { timeout: number }): Promise<true> {
    await send(options).catch((error: unknown) => {
      if (doneCode === undefined || !hasApiErrorCode(error, doneCode)) throw error;
    });
    return true;
  }
  await sendAndReconcile(attempt, async (error) =>
    isResponseLost(error) ? attempt({ timeout: RECONCILIATION_TIMEOUT_MS }) : null,
  );
}
