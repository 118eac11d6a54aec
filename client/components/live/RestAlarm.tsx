import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { haptics } from '@/lib/device/haptics';
import { playRestChime } from '@/lib/device/restChime';
import { t } from '@/lib/i18n';
import { savePreferences } from '@/store/preferences';

/** Later than this, the app was asleep at the end of the rest and the moment has passed. */
const STILL_NEWS_MS = 2000;

/** Vibrates and chimes at the end of a rest, whichever screen is open. */
export function RestAlarm(): null {
  const dispatch = useAppDispatch();
  const endsAt = useAppSelector((state) => state.preferences.rest?.endsAt);

  useEffect(() => {
    if (endsAt === undefined) return;
    const end = (): void => {
      void dispatch(savePreferences({ rest: null }));
      if (Date.now() - endsAt > STILL_NEWS_MS) return;
      haptics.succeed();
      playRestChime().catch(() => undefined);
      AccessibilityInfo.announceForAccessibility(t('rest.over'));
    };
    let timer = setTimeout(end, endsAt - Date.now());
    // Timers stand still while a phone sleeps.
    const waking = AppState.addEventListener('change', () => {
      clearTimeout(timer);
      timer = setTimeout(end, endsAt - Date.now());
    });
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [dispatch, endsAt]);
  return null;
}
