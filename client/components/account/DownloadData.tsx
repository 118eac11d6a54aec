import { useEffect, useRef, useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { failureText } from '@/lib/failureText';
import { t } from '@/lib/i18n';
import { exportData, type ExportResult } from '@/store/exportData';

import { Banner } from '../ui/Banner';
import { LinkCard } from '../ui/LinkCard';

export function DownloadData(): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAction();
  const [result, setResult] = useState<ExportResult | null>(null);
  const underWay = useRef<AbortController>(null);
  // Erasing the device unmounts this, and must not leave an export being written.
  useEffect(() => () => underWay.current?.abort(), []);

  const download = (): void =>
    void run(async () => {
      setResult(null);
      underWay.current = new AbortController();
      setResult(await dispatch(exportData(underWay.current.signal)));
    });

  return (
    <>
      <LinkCard
        icon="download"
        label={t('download.title')}
        value={t(busy ? 'download.busy' : 'download.contents')}
        onPress={download}
      />
      {failure && <Banner tone="error" text={`${t('download.failed')} ${failureText(failure)}`} />}
      {result?.unsynced && <Banner text={t('download.unsynced')} />}
      {result && result.missingPhotos > 0 && (
        <Banner text={t('download.missingPhotos', { count: result.missingPhotos })} />
      )}
    </>
  );
}
