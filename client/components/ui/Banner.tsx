import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { paletteStyles } from '@/hooks/usePalette';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: 'notice' | 'error';
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

export function Banner({ text, tone = 'notice', icon, action }: Props): ReactElement {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(isError ? text : undefined);
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.banner, isError && styles.error]}>
      <Row top>
        <Icon
          name={icon ?? (isError ? 'alert-circle' : 'info')}
          size={18}
          color={isError ? 'error' : 'accent'}
        />
        <Text variant="caption">{text}</Text>
      </Row>
      {action && <Button kind="outlined" compact {...action} />}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  banner: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  error: { borderColor: palette.error, backgroundColor: palette.errorTint },
}));
