import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { WORKOUT_PAGE_SIZE, type Workout } from '@/lib/database/workouts';
import { loadLastTime, loadPastWorkouts } from '@/store/workouts';
import type { SetLog } from '@shared/records/types';

import { useLiveRead } from './useLiveRead';
import { useAppDispatch, useAppSelector } from './useStore';

/** If two devices each began one, the later counts. */
export function useOpenWorkout(): Workout | undefined {
  return useAppSelector((state) => state.records.openWorkouts[0]);
}

/** Sets count once their workout is finished, so a tick is no reason to read them again. */
export function useLastTime(exerciseIds: readonly string[]): SetLog[] | undefined {
  const name = `lastTime ${exerciseIds.join()}`;
  const read = useLiveRead(name, ['session'], () => loadLastTime(exerciseIds));
  return read.isPlaceholderData ? undefined : read.data;
}

export function usePastWorkouts(): UseInfiniteQueryResult<Workout[]> {
  const dispatch = useAppDispatch();
  return useInfiniteQuery({
    queryKey: ['pastWorkouts'],
    queryFn: ({ pageParam }) => dispatch(loadPastWorkouts(pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < WORKOUT_PAGE_SIZE ? undefined : offset + page.length,
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
  });
}
