import { useState, type ReactElement } from 'react';

import { Generating } from '@/components/plans/Generating';
import { GenerationNotice } from '@/components/plans/GenerationNotice';
import { PlanNotes } from '@/components/plans/PlanNotes';
import { ReportButton } from '@/components/plans/ReportButton';
import { SaveSplitButton } from '@/components/splits/SaveSplitButton';
import { Paragraphs, SplitReasons } from '@/components/splits/SplitReasons';
import { SwapChoices } from '@/components/splits/SwapChoices';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { DayCard } from '@/components/workouts/DayCard';
import { useGeneration } from '@/hooks/useGeneration';
import { useLiveRead } from '@/hooks/useLiveRead';
import { useAppDispatch } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { generateSplit, loadLastLoads } from '@/store/splits';

export function SplitPreviewScreen({
  route,
  navigation,
}: RouteProps<'SplitPreview'>): ReactElement {
  const { request } = route.params;
  const dispatch = useAppDispatch();
  const generation = useGeneration();
  const [split, setSplit] = useState(route.params.split);
  const loads = useLiveRead(`lastLoads ${JSON.stringify(split.sheets)}`, ['session'], () =>
    loadLastLoads(split),
  ).data;
  const [swapping, setSwapping] = useState<[number, number] | null>(null);
  const { injuries: _ownWords, ...answers } = request;

  const regenerate = (): void =>
    generation.start(async (signal) =>
      setSplit(await dispatch(generateSplit(request, signal, split))),
    );

  if (generation.busy) return <Generating kind="workoutSplit" onCancel={generation.cancel} />;
  return (
    <Screen
      kind="page"
      title={t('split.preview')}
      onClose={navigation.goBack}
      footer={
        <>
          <GenerationNotice of={generation} />
          <SaveSplitButton split={split} onSaved={() => navigation.popTo('Tabs')} />
          <Button
            kind="plain"
            compact
            icon="refresh-cw"
            label={t('split.regenerate')}
            disabled={!generation.online}
            onPress={regenerate}
          />
        </>
      }
    >
      <PlanNotes notes={split} alarm={split.seeDoctorFirst ? split.cautions[0] : undefined} />
      <Paragraphs title={t('split.leftOut')} lines={split.leftOut} />
      {split.sheets.map(({ name, dayLabel, items }, index) => (
        <DayCard
          key={index}
          letter={String.fromCharCode('A'.charCodeAt(0) + index)}
          name={name}
          kicker={dayLabel}
          items={items.map((item) => ({ ...item, loadKg: loads?.[item.exerciseId] ?? 0 }))}
          onSwap={(itemIndex) => setSwapping([index, itemIndex])}
        />
      ))}
      <SplitReasons split={split} />
      <ReportButton
        kind="workoutSplit"
        plan={{
          ...answers,
          madeWith: split.madeWith,
          exclusions: split.exclusions,
          sheets: split.sheets,
        }}
      />
      {swapping && (
        <SwapChoices
          split={split}
          request={request}
          at={swapping}
          onChange={setSplit}
          onClose={() => setSwapping(null)}
        />
      )}
    </Screen>
  );
}
