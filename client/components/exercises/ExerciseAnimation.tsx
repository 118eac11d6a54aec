import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { pictureBackdrop, radius, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { clipOf } from '@/lib/exercisePictures';
import { t } from '@/lib/i18n';
import type { Exercise } from '@shared/exercises';

import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { Clip } from './Clip';

const WIDEST = 400;

export function ExerciseAnimation({ exercise }: { exercise: Exercise }): ReactElement {
  const styles = useStyles();
  const [playing, setPlaying] = useState(!useReducedMotion());
  const [unavailable, setUnavailable] = useState(false);

  if (unavailable) {
    return (
      <Banner
        icon="wifi-off"
        text={t('exercise.unavailable')}
        action={{ label: t('common.tryAgain'), onPress: () => setUnavailable(false) }}
      />
    );
  }
  return (
    <View style={styles.stage}>
      <View
        accessible
        role="img"
        aria-label={t('exercise.animation', { name: exercise.name })}
        style={styles.square}
      >
        <Clip
          source={clipOf(exercise.animationAsset)}
          playing={playing}
          onUnavailable={() => setUnavailable(true)}
        />
      </View>
      <View style={styles.control}>
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'exercise.pause' : 'exercise.play')}
          onPress={() => setPlaying(!playing)}
        />
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  stage: {
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: pictureBackdrop,
  },
  square: { aspectRatio: 1 },
  control: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
}));
