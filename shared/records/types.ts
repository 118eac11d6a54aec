import type * as z from 'zod';

import type { dataSchemas } from './schemas';

export type RecordType = keyof typeof dataSchemas;
export type DataOf<Type extends RecordType> = z.output<(typeof dataSchemas)[Type]>;

export type Profile = DataOf<'profile'>;
export type WeightEntry = DataOf<'weightEntry'>;
export type Goal = DataOf<'goal'>;
export type WorkoutSession = DataOf<'session'>;
export type SetLog = DataOf<'setLog'>;
export type Sheet = DataOf<'sheet'>;
export type SheetItem = DataOf<'sheetItem'>;

/** A record that has not been deleted. */
export interface Saved<Data> {
  id: string;
  updatedAt: string;
  data: Data;
}
