import pino from 'pino';

/**
 * One line of JSON an event. Pass it nothing that came from a user: no address, IP, token, URL,
 * body or error message.
 */
export const log = pino(
  {
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  },
  { write: (line) => console[line.startsWith('{"level":"error"') ? 'error' : 'log'](line.trim()) },
);

/** Logs the kind of error and where it arose. Its message may quote personal data, so is left out. */
export function logFailure(what: string, error: unknown): void {
  const { name, code, message, stack, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = (stack ?? '').replace(message ?? '', '').match(/(?<=^ +at ).*/gm) ?? [];
  const kind = [code, Object(cause).code, name].find((value) => typeof value === 'string');
  log.error({ error: kind, stack: frames }, `${what} failed`);
}
