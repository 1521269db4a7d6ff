import { AppError, getErrorCode } from '@/lib/errors';

import { zProblem } from './generated/zod.gen';

/** The request got no response. */
export class NetworkError extends AppError {
  constructor(cause?: unknown) {
    super('server_unreachable', { cause });
  }
}

/** The request got a response outside 2xx. */
export class ApiError extends AppError {
  constructor(
    readonly status: number,
    body: string,
  ) {
    super(readProblemCode(body), { cause: body });
  }
}

function readProblemCode(body: string): string {
  try {
    return zProblem.parse(JSON.parse(body)).code;
  } catch {
    // A proxy answers in HTML.
    return 'unexpected_response';
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** A `catch` callback for deletes, whose target may already be gone. */
export function ignoreNotFound(error: unknown): void {
  if (!getErrorCode(error).endsWith('_not_found')) throw error;
}

/** True when the same request would be refused again. */
export function isRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && !hasStatus(error, 401, 408, 429);
}
