import { useEffect } from 'react';

import { motion } from '@/constants/motion';
import { prepareToSave } from '@/store/commit';

import { useAppDispatch } from './useStore';

/** For a screen whose main action is a save: does the one-off work while the user is still reading. */
export function usePreparedSave(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timer = setTimeout(() => void dispatch(prepareToSave()), motion.settleMs);
    return () => clearTimeout(timer);
  }, [dispatch]);
}
