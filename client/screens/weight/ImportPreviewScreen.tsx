import { useMemo, useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Stat, StatGrid } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useHistory, useUnit } from '@/hooks/useStore';
import { formatDay, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { importEntries } from '@/store/importEntries';
import { dayAt } from '@shared/days';
import {
  openQuestions,
  previewImport,
  type ImportAnswers,
  type ImportPreview,
} from '@shared/import/weightHistory';
import { UNITS } from '@shared/weight/units';

const SKIPS_LISTED = 50;
const VALUE_LENGTH = 30;

function Findings({ entries, alreadyHere, skipped }: ImportPreview): ReactElement {
  const unit = useUnit();
  const ends = [
    ['first', entries[0]],
    ['last', entries.at(-1)],
  ] as const;
  return (
    <>
      <Card title={t('import.new', { count: entries.length })}>
        <StatGrid>
          {ends.map(
            ([end, entry]) =>
              entry && (
                <Stat
                  key={end}
                  label={t(`import.${end}`)}
                  value={formatDay(dayAt(entry.taken.time, entry.taken.utcOffsetMin))}
                  detail={formatWeight(entry.weightKg, unit)}
                />
              ),
          )}
        </StatGrid>
        {alreadyHere > 0 && (
          <Text variant="small" color="muted">
            {t('import.alreadyHere', { count: alreadyHere })}
          </Text>
        )}
      </Card>
      {skipped.length > 0 && (
        <Card title={t('import.skipped', { count: skipped.length })}>
          {skipped.slice(0, SKIPS_LISTED).map(({ row, reason, value }) => (
            <Text key={row} variant="small" color="muted">
              {`${t('import.row', { row })} ${t(`import.reason.${reason}`)} (${value.slice(0, VALUE_LENGTH)})`}
            </Text>
          ))}
          {skipped.length > SKIPS_LISTED && (
            <Text variant="small">{t('import.more', { rows: skipped.length - SKIPS_LISTED })}</Text>
          )}
        </Card>
      )}
    </>
  );
}

export function ImportPreviewScreen({
  route,
  navigation,
}: RouteProps<'ImportPreview'>): ReactElement {
  const { table } = route.params;
  const form = useForm();
  // As they were when the file was opened: the import itself changes them.
  const [history] = useState(useHistory());
  const [now] = useState(Date.now);
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const questions = useMemo(() => openQuestions(table), [table]);
  const answered = Boolean(
    (!questions.unit || answers.unit) && (!questions.order || answers.order),
  );
  const preview = useMemo(
    () => (answered ? previewImport(table, answers, history, now) : null),
    [answered, answers, history, now, table],
  );
  const count = preview?.entries.length ?? 0;
  const unitQuestion = t('import.whichUnit', { value: questions.unit });
  const orderQuestion = t('import.whichOrder', { value: questions.order });

  return (
    <Screen
      kind="page"
      title={t('import.title')}
      onClose={navigation.goBack}
      footer={
        <>
          {form.failed && <Banner tone="error" text={t('common.changeFailed')} />}
          <Button
            label={t('import.confirm')}
            disabled={count === 0}
            busy={form.busy}
            onPress={() =>
              form.finish(importEntries(preview?.inFile ?? []), t('import.done', { count }))
            }
          />
        </>
      }
    >
      {questions.unit && (
        <Field label={unitQuestion}>
          <Segmented
            label={unitQuestion}
            options={UNITS.map((value) => ({ value, label: value }))}
            value={answers.unit ?? null}
            onChange={(unit) => setAnswers({ ...answers, unit })}
          />
        </Field>
      )}
      {questions.order && (
        <Field label={orderQuestion}>
          <Segmented
            label={orderQuestion}
            options={(['dayFirst', 'monthFirst'] as const).map((value) => ({
              value,
              label: t(`import.${value}`),
            }))}
            value={answers.order ?? null}
            onChange={(order) => setAnswers({ ...answers, order })}
          />
        </Field>
      )}
      {preview && <Findings {...preview} />}
    </Screen>
  );
}
