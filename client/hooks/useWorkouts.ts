import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { WORKOUT_PAGE_SIZE, type Workout } from '@/lib/database/workouts';
import { loadLastTime, loadOpenWorkout, loadPastWorkouts } from '@/store/workouts';
import type { SetLog } from '@shared/records/types';

import { useLiveRead } from './useLiveRead';
import { useAppDispatch } from './useStore';

export function useOpenWorkout(): UseQueryResult<Workout | null> {
  return useLiveRead('openWorkout', loadOpenWorkout);
}

export function useLastTime(exerciseIds: readonly string[]): SetLog[] {
  return useLiveRead(`lastTime ${exerciseIds.join()}`, () => loadLastTime(exerciseIds)).data ?? [];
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
