import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Generating } from '@/components/plans/Generating';
import { GenerationNotice } from '@/components/plans/GenerationNotice';
import { SplitAnswer } from '@/components/splits/SplitAnswer';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { StepDashes } from '@/components/ui/StepDashes';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGeneration } from '@/hooks/useGeneration';
import { useSplitAnswers } from '@/hooks/useSplitAnswers';
import { useAppDispatch } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { generateSplit } from '@/store/splits';

export function SplitQuestionsScreen({ navigation }: RouteProps<'SplitQuestions'>): ReactElement {
  const dispatch = useAppDispatch();
  const generation = useGeneration();
  const form = useSplitAnswers();
  const { question, position, total } = form;
  const isLast = position === total - 1;
  useAnnouncement(t(`question.${question}.title`));
  const stepBack = position > 0 ? form.back : null;
  useAndroidBack(generation.busy ? generation.cancel : stepBack);

  function next(): void {
    const request = form.next();
    Keyboard.dismiss();
    if (!request) return;
    generation.start(async (signal) => {
      const split = await dispatch(generateSplit(request, signal));
      if (!signal.aborted) navigation.navigate('SplitPreview', { request, split });
    });
  }

  if (generation.busy) return <Generating kind="workoutSplit" onCancel={generation.cancel} />;
  return (
    <Screen
      kind="form"
      title={t('split.title')}
      onClose={navigation.goBack}
      footer={
        <>
          {(isLast || !generation.online) && <GenerationNotice of={generation} />}
          <Row wrap>
            {position > 0 && (
              <Button kind="outlined" label={t('common.back')} onPress={form.back} />
            )}
            <Button
              icon={isLast ? 'zap' : undefined}
              label={t(isLast ? 'plan.generate' : 'common.next')}
              disabled={isLast && !generation.online}
              onPress={next}
              style={styles.next}
            />
          </Row>
        </>
      }
    >
      <StepDashes position={position} total={total} />
      <Stack aria-live="polite">
        <Text variant="title" level={2}>
          {t(`question.${question}.title`)}
        </Text>
        <Text color="muted">{t(`question.${question}.hint`)}</Text>
      </Stack>
      <SplitAnswer key={question} form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ next: { flexGrow: 1 } });
