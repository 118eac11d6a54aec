import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OptionCards } from '@/components/ui/OptionCards';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { failureText } from '@/lib/failureText';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { reportPlan } from '@/store/reports';
import { toastShown } from '@/store/toastsSlice';
import { MAX_REPORT_COMMENT_LENGTH, type PlanReport } from '@shared/plans/report';

const REASONS = [
  ['unsafe', 'alert-triangle'],
  ['restrictions', 'slash'],
  ['quality', 'thumbs-down'],
  ['other', 'message-circle'],
] as const;

export function ReportPlanScreen({ route, navigation }: RouteProps<'ReportPlan'>): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAction();
  const [reason, setReason] = useState<PlanReport['reason'] | null>(null);
  const [comment, setComment] = useState('');
  const tooLong = comment.trim().length > MAX_REPORT_COMMENT_LENGTH;

  async function send(): Promise<void> {
    if (!reason) return;
    await dispatch(reportPlan({ ...route.params, reason, comment: comment.trim() || undefined }));
    if (navigation.isFocused()) navigation.goBack();
    dispatch(toastShown(t('report.sent')));
  }

  return (
    <Screen
      kind="form"
      title={t('report.title')}
      onClose={navigation.goBack}
      footer={
        <>
          {failure && <Banner tone="error" text={failureText(failure)} />}
          <Button
            label={t('report.send')}
            disabled={!reason || tooLong}
            busy={busy}
            onPress={() => void run(send)}
          />
        </>
      }
    >
      <OptionCards
        label={t('report.reason')}
        options={REASONS.map(([value, icon]) => ({ value, icon, title: t(`report.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label={t('report.comment')}
        multiline
        placeholder={t('common.optional')}
        value={comment}
        onChangeText={setComment}
        error={tooLong ? t('plan.tooLong', { max: MAX_REPORT_COMMENT_LENGTH }) : undefined}
      />
      <Text variant="small" color="muted">
        {t('report.privacy')}
      </Text>
    </Screen>
  );
}
