import { useEffect, useRef, type ReactElement } from 'react';

import type { ClipProps } from './Clip';

/** expo-video drops the promise of `play()`, so its rejections could not be handled. */
export function Clip({ source, playing, onUnavailable }: ClipProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    // It rejects when paused or closed while loading, and on a failure that `onError` reports.
    if (playing) video.current?.play().catch(() => undefined);
    else video.current?.pause();
  }, [source, playing]);

  return (
    <video
      ref={video}
      src={String(source)}
      loop
      muted
      playsInline
      disablePictureInPicture
      onError={onUnavailable}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
