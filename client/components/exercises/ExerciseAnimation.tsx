import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, View } from 'react-native';

import { pictureBackdrop, radius, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { clipOf } from '@/lib/exercisePictures';
import { t } from '@/lib/i18n';
import type { Exercise } from '@shared/exercises';

import { IconButton } from '../ui/Button';

const WIDEST = 400;

export function ExerciseAnimation({ exercise }: { exercise: Exercise }): ReactElement {
  const styles = useStyles();
  const [playing, setPlaying] = useState(!useReducedMotion());
  const player = useVideoPlayer(clipOf(exercise.animationAsset), (created) => {
    created.loop = true;
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
    created.keepScreenOnWhilePlaying = false;
    created.allowsExternalPlayback = false;
  });

  useEffect(() => {
    if (!playing) return player.pause();
    player.play();
    // A phone pauses the clip in the background, and does not start it again.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') player.play();
    });
    return () => returning.remove();
  }, [player, playing]);

  return (
    <View style={styles.stage}>
      <View
        accessible
        role="img"
        aria-label={t('exercise.animation', { name: exercise.name })}
        style={styles.square}
      >
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android's default surface would stay put while the screen slides away.
          surfaceType="textureView"
          style={styles.video}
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
  video: { position: 'absolute', width: '100%', height: '100%' },
  control: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
}));
