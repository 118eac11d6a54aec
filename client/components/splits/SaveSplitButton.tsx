import { useRef, useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { loadSheets } from '@/store/sheets';
import { saveSplit } from '@/store/splits';
import { toastShown } from '@/store/toastsSlice';
import type { Split } from '@shared/splits/split';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

/** Saves the split once, asking first what to do with the sheets of an earlier one. */
export function SaveSplitButton({
  split,
  onSaved,
}: {
  split: Split;
  onSaved(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAction();
  const [earlier, setEarlier] = useState(0);
  const saved = useRef(false);

  async function save(replaceEarlier: boolean): Promise<void> {
    setEarlier(0);
    if (saved.current) return;
    await dispatch(saveSplit(split, replaceEarlier));
    saved.current = true;
    onSaved();
    dispatch(toastShown(t('split.saved', { count: split.sheets.length })));
  }

  async function askOrSave(): Promise<void> {
    if (saved.current) return;
    const count = (await dispatch(loadSheets())).filter(
      ({ data }) => data.source === 'generated',
    ).length;
    if (count > 0) setEarlier(count);
    else await save(false);
  }

  return (
    <>
      {failure && <Banner tone="error" text={t('common.changeFailed')} />}
      <Button label={t('common.save')} busy={busy} onPress={() => void run(askOrSave)} />
      {earlier > 0 && (
        <Overlay placement="center" title={t('split.replaceTitle')} onDismiss={() => setEarlier(0)}>
          <Text color="muted">{t('split.replaceMessage', { count: earlier })}</Text>
          <Button label={t('split.replace')} onPress={() => void run(() => save(true))} />
          <Button
            kind="outlined"
            label={t('split.keepBoth')}
            onPress={() => void run(() => save(false))}
          />
          <Button kind="plain" label={t('common.cancel')} onPress={() => setEarlier(0)} />
        </Overlay>
      )}
    </>
  );
}
