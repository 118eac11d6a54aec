import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';

import { motion } from '@/constants/motion';

import { FadeIn } from './FadeIn';

/** Later cards are below the fold, and nobody should wait for them. */
const LAST_TURN = 4;

const NextDelay = createContext<(() => number) | null>(null);

function takeTurns(): () => number {
  let turn = 0;
  let openedAt: number | undefined;
  return () => {
    openedAt ??= Date.now();
    return Math.max(0, openedAt + Math.min(turn++, LAST_TURN) * motion.staggerMs - Date.now());
  };
}

/** Lets the `InTurn` parts inside it fade in one after another. */
export function Stagger({ children }: { children: ReactNode }): ReactElement {
  const [nextDelay] = useState(takeTurns);
  return <NextDelay value={nextDelay}>{children}</NextDelay>;
}

/** Outside a `Stagger`, as in a scrolling list, it shows its child at once. */
export function InTurn({ children }: { children: ReactElement }): ReactElement {
  const nextDelay = useContext(NextDelay);
  const [delayMs] = useState(() => nextDelay?.());
  return delayMs === undefined ? children : <FadeIn delayMs={delayMs}>{children}</FadeIn>;
}
