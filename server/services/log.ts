/** Logs the kind of error and where it arose. Its message may quote personal data, so is left out. */
export function logFailure(what: string, error: unknown): void {
  const { name, code, message, stack } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = (stack ?? '').replace(message ?? '', '').match(/^ +at .*/gm) ?? [];
  console.error([`${what} failed: ${code ?? name}`, ...frames].join('\n'));
}
