import { useDispatch, useSelector } from 'react-redux';

import type { Dispatch, State } from '@/store/store';
import type { Body } from '@shared/weight/bmi';
import type { History } from '@shared/weight/history';
import type { Unit } from '@shared/weight/units';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

const UNKNOWN_BODY: Body = { heightCm: null, birthYear: null };

export function useUnit(): Unit {
  return useAppSelector((state) => state.records.profile?.data.unit ?? 'kg');
}

export function useBody(): Body {
  return useAppSelector((state) => state.records.profile?.data ?? UNKNOWN_BODY);
}

export function useHistory(): History {
  return useAppSelector((state) => state.records.history);
}
