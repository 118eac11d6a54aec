import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { pickCsv } from '@/lib/device/pickCsv';
import { t } from '@/lib/i18n';
import { readTable } from '@shared/import/columns';
import { IMPORT_MAX_ROWS } from '@shared/import/weightHistory';

import { Banner } from '../ui/Banner';
import { LinkCard } from '../ui/LinkCard';

type Refusal = 'tooLarge' | 'tooManyRows' | 'noColumns' | 'unclosedQuote';

/** Opens the file picker, and then the preview of a file that can be read. */
export function ImportHistory(): ReactElement {
  const navigation = useNavigation();
  const { busy, failure, run } = useAction();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function choose(): Promise<void> {
    setRefusal(null);
    const file = await pickCsv();
    if (file === 'cancelled') return;
    const table =
      file === 'tooLarge' ? file : (readTable(file.text, IMPORT_MAX_ROWS) ?? 'noColumns');
    if (typeof table === 'string') setRefusal(table);
    else navigation.navigate('ImportPreview', { table });
  }

  const problem = failure ? 'unreadable' : refusal;
  return (
    <>
      <LinkCard
        icon="upload"
        label={t('import.title')}
        value={busy ? t('import.reading') : undefined}
        onPress={() => void run(choose)}
      />
      {problem && <Banner tone="error" text={t(`import.${problem}`, { rows: IMPORT_MAX_ROWS })} />}
    </>
  );
}
