import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { motion } from '@/constants/motion';
import type { Thunk } from '@/store/store';
import { toastShown } from '@/store/toastsSlice';

import { useAction } from './useAction';
import { usePreparedSave } from './usePreparedSave';
import { useAppDispatch } from './useStore';

export interface Form {
  busy: boolean;
  failed: boolean;
  /** Writes, then closes the form and says so. On a failure the form stays as it was typed. */
  finish(write: Thunk<unknown>, confirmation: string): void;
  isFinished(): boolean;
}

export function useForm(): Form {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAction();
  const finished = useRef(false);
  usePreparedSave();

  return {
    busy,
    failed: failure !== null,
    isFinished: () => finished.current,
    finish(write, confirmation) {
      // The form can still be tapped while it slides away.
      if (finished.current) return;
      void run(async () => {
        await dispatch(write);
        finished.current = true;
        if (navigation.isFocused()) navigation.goBack();
        setTimeout(() => dispatch(toastShown(confirmation)), motion.settleMs);
      });
    },
  };
}
