// What the menu and split grid checks have in common.

/** The step and first seed from the command line. Exits when they are not whole numbers. */
export function gridArguments(
  unit: string,
  usualStep: number,
): { step: number; firstSeed: number } {
  const step = Number(process.argv[2] ?? usualStep);
  const firstSeed = Number(process.argv[3] ?? 1);
  if (!Number.isInteger(step) || step < 1 || !Number.isInteger(firstSeed)) {
    console.error(`The ${unit} step must be a positive whole number, and the seed a whole number.`);
    process.exit(2);
  }
  return { step, firstSeed };
}

export const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const quantile = (values: readonly number[], share: number): number =>
  [...values].sort((a, b) => a - b)[Math.round((values.length - 1) * share)] ?? NaN;

export const percent = (share: number): string => `${(100 * share).toFixed(2)}%`;

export function printGrid(
  results: Record<string, string | number>,
  failures: readonly string[],
): void {
  for (const [measure, value] of Object.entries(results))
    console.log(`${measure.padEnd(54)}${value}`);
  for (const failure of failures.slice(0, 20)) console.error(failure);
  process.exitCode = failures.length > 0 ? 1 : 0;
}
