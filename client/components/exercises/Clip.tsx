import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';

export interface ClipProps {
  source: number | string;
  playing: boolean;
  /** Called only in a browser, which fetches the clip. On a phone it is part of the app. */
  onUnavailable(): void;
}

/** A silent loop that fills its parent. */
export function Clip({ source, playing }: ClipProps): ReactElement {
  const player = useVideoPlayer(source, (created) => {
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
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface would stay put while the screen slides away.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
