import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/lib/i18n';
import type { Split } from '@shared/splits/split';
import { weeklySets } from '@shared/splits/weeklySets';

import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

export function Paragraphs({
  title,
  lines,
}: {
  title: string;
  lines: readonly string[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Card title={title}>
      {lines.map((line, index) => (
        <Text key={index} variant="small">
          {line}
        </Text>
      ))}
    </Card>
  );
}

/** Weekly sets by muscle, why the week looks as it does, and how to go on from it. */
export function SplitReasons({ split }: { split: Split }): ReactElement {
  const styles = useStyles();
  const muscles = weeklySets(split.sheets);
  const most = Math.max(...muscles.map(({ sets }) => sets));
  return (
    <>
      {muscles.length > 0 && (
        <Card title={t('split.weeklySets')}>
          {muscles.map(({ muscleGroup, sets }) => (
            <Stack key={muscleGroup} accessible>
              <Row spread>
                <Text variant="small">{t(`muscle.${muscleGroup}`)}</Text>
                <Text variant="label">{sets}</Text>
              </Row>
              <View style={[styles.bar, { width: `${(100 * sets) / most}%` }]} />
            </Stack>
          ))}
        </Card>
      )}
      {(['whyThisSplit', 'startingLoad', 'howToProgress'] as const).map((part) => (
        <Paragraphs key={part} title={t(`split.${part}`)} lines={split[part]} />
      ))}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { height: 6, borderRadius: radius.round, backgroundColor: palette.accent },
}));
