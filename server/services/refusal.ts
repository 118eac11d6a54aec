const STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_url: 403,
  not_found: 404,
  unknown_user: 404,
  already_uploaded: 409,
  too_large: 413,
  storage_full: 413,
  unsupported_type: 415,
  no_plan: 422,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
};

/** An expected failure, whose code and message are fit to send to the caller. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: keyof typeof STATUSES,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = STATUSES[code];
  }
}

export function accountDeleted(): Refusal {
  return new Refusal('account_deleted', 'This account has been deleted.');
}
