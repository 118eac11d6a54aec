import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size } from '@/constants/theme';
import { useEntryPhoto } from '@/hooks/useEntries';
import type { SavedEntry } from '@/lib/database/weightEntries';
import { t } from '@/lib/i18n';

import { IconTile } from '../ui/Icon';

export function EntryThumbnail({ entry }: { entry: SavedEntry }): ReactElement {
  const { uri } = useEntryPhoto(entry);
  if (!uri) {
    return (
      <View role="img" aria-label={t('backup.photoInCloud')}>
        <IconTile name="image" size={size.input} />
      </View>
    );
  }
  return (
    <Image
      source={uri}
      accessibilityLabel={t('photo.label')}
      cachePolicy="memory"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: size.input, height: size.input, borderRadius: radius.control },
});
