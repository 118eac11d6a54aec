import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';
import type { PlanReport } from '@shared/plans/report';

import { Button } from '../ui/Button';

export function ReportButton(subject: Pick<PlanReport, 'kind' | 'plan'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      kind="plain"
      compact
      icon="flag"
      label={t('report.title')}
      onPress={() => navigation.navigate('ReportPlan', subject)}
    />
  );
}
