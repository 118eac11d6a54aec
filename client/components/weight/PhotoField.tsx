import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useEntryPhoto } from '@/hooks/useEntries';
import type { SavedEntry } from '@/lib/database/weightEntries';
import { discardFile } from '@/lib/device/workingFile';
import { pickPhoto, type PhotoSource } from '@/lib/device/pickPhoto';
import { t } from '@/lib/i18n';
import type { PhotoEdit } from '@/store/weightEntries';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Row, Stack } from '../ui/layout';

interface Props {
  entry?: SavedEntry;
  value: PhotoEdit;
  onChange(value: PhotoEdit): void;
}

export function PhotoField({ entry, value, onChange }: Props): ReactElement {
  const saved = useEntryPhoto(entry);
  const pickedUri = typeof value === 'object' ? value.uri : undefined;
  const uri = value === 'keep' ? saved.uri : pickedUri;
  const awaited = value === 'keep' && saved.exists && !saved.uri;
  const [cameraDenied, setCameraDenied] = useState(false);
  const { failure, run } = useAction();

  // Saving makes its own copy.
  useEffect(() => (pickedUri ? () => discardFile(pickedUri) : undefined), [pickedUri]);

  const pick = (source: PhotoSource): void =>
    void run(async () => {
      const picked = await pickPhoto(source);
      setCameraDenied(picked === 'cameraDenied');
      if (typeof picked === 'object') onChange(picked);
    });

  return (
    <Field label={t('photo.label')} error={failure ? t('photo.unreadable') : undefined}>
      <Stack gap="sm">
        {uri && (
          <Image
            source={uri}
            accessibilityLabel={t('photo.description')}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.photo}
          />
        )}
        {awaited && (
          <Banner
            icon="cloud"
            text={t(saved.failed ? 'backup.photoUnavailable' : 'backup.photoLoading')}
          />
        )}
        <Row wrap>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              kind="outlined"
              compact
              icon={source === 'camera' ? 'camera' : 'image'}
              label={t(`photo.${source}`)}
              onPress={() => pick(source)}
              style={styles.source}
            />
          ))}
        </Row>
        {cameraDenied && (
          <Banner
            icon="camera-off"
            text={t('photo.cameraDenied')}
            action={{ label: t('photo.useLibrary'), onPress: () => pick('library') }}
          />
        )}
        {(uri ?? awaited) && (
          <Button
            kind="plain"
            compact
            label={t('photo.remove')}
            onPress={() => onChange('remove')}
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { height: 240, borderRadius: radius.control },
  source: { flexGrow: 1 },
});
