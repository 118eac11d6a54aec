import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';
import type { Notes } from '@shared/plans/notes';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { DisclaimerBanner } from './DisclaimerBanner';

const SECTIONS = [
  ['notUnderstood', 'help-circle', 'error'],
  ['understood', 'check', 'doneText'],
  ['cautions', 'alert-triangle', 'accent'],
] as const;

/** The head of every generated plan: the disclaimer, how the request was read, and any cautions. */
export function PlanNotes({
  notes,
  alarm,
}: {
  notes: Partial<Notes>;
  alarm?: string;
}): ReactElement {
  const sections = SECTIONS.map(([name, icon, color]) => ({
    name,
    icon,
    color,
    lines: (notes[name] ?? []).filter((line) => line !== alarm),
  })).filter(({ lines }) => lines.length > 0);
  return (
    <>
      <DisclaimerBanner />
      {alarm && <Banner tone="error" icon="heart" text={alarm} />}
      {sections.length > 0 && (
        <Card>
          {sections.map(({ name, icon, color, lines }) => (
            <Stack key={name}>
              <Text variant="label" level={2}>
                {t(`plan.${name}`)}
              </Text>
              {lines.map((line, index) => (
                <Row key={index} top>
                  <Icon name={icon} size={18} color={color} />
                  <Text variant="small">{line}</Text>
                </Row>
              ))}
            </Stack>
          ))}
        </Card>
      )}
      {notes.madeWith === 'planner' && (
        <Text variant="caption" color="muted">
          {t('plan.plannerOnly')}
        </Text>
      )}
    </>
  );
}
