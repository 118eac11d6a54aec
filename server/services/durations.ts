export { MS_PER_DAY as DAY } from '@shared/days';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
