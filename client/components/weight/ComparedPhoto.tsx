import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useEntryPhoto } from '@/hooks/useEntries';
import { paletteStyles } from '@/hooks/usePalette';
import { useUnit } from '@/hooks/useStore';
import type { SavedEntry } from '@/lib/database/weightEntries';
import { formatDay, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import { weighInOf } from '@shared/weight/history';

import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';

export function ComparedPhoto({
  entry,
  side,
}: {
  entry: SavedEntry;
  side: 'before' | 'after';
}): ReactElement {
  const styles = useStyles();
  const { uri, failed } = useEntryPhoto(entry);
  const { day, kg } = weighInOf(entry.id, entry.data);
  return (
    <Stack grow>
      <View style={styles.frame}>
        {uri ? (
          <Image
            source={uri}
            accessibilityLabel={t(`compare.${side}`)}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.photo}
          />
        ) : (
          <Text variant="caption" centered style={styles.notice}>
            {t(failed ? 'backup.photoUnavailable' : 'backup.photoLoading')}
          </Text>
        )}
      </View>
      <Text variant="subheading" centered>
        {formatWeight(kg, useUnit())}
      </Text>
      <Text variant="small" color="muted" centered>
        {formatDay(day)}
      </Text>
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: {
    aspectRatio: 2 / 3,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  photo: { flex: 1 },
  notice: { padding: space.sm },
}));
