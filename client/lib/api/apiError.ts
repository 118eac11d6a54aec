/** A call that failed. With status 0 no answer came, so the server may or may not have acted. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function isUnreachable(error: unknown): boolean {
  return hasStatus(error, 0);
}
