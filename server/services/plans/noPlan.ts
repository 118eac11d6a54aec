export interface NoPlan<Cause extends string> {
  ok: false;
  cause: Cause;
  /** Written for the user. */
  message: string;
}

export function noPlan<Cause extends string>(cause: Cause, message: string): NoPlan<Cause> {
  return { ok: false, cause, message };
}
