import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DisclaimerCards } from '@/components/profile/DisclaimerCards';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';

export function AcceptDisclaimerScreen({ navigation }: RouteProps<'Disclaimer'>): ReactElement {
  const erased = useAppSelector((state) => state.account.erased);
  const accept = (): void =>
    navigation.navigate('AboutYou', { acceptedAt: new Date().toISOString() });
  return (
    <Screen kind="page" footer={<Button label={t('disclaimer.accept')} onPress={accept} />}>
      {erased && <Banner icon="check-circle" text={t(`erased.${erased}`)} />}
      <Stack gap="sm" style={styles.intro}>
        <IconTile name="shield" size={72} />
        <Text variant="title" level={1} centered>
          {t('disclaimer.welcome')}
        </Text>
        <Text color="muted" centered>
          {t('disclaimer.intro')}
        </Text>
      </Stack>
      <DisclaimerCards />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', paddingTop: space.xl, paddingBottom: space.sm },
});
