import type { ReactElement } from 'react';

import { pictureBackdrop, radius } from '@/constants/theme';
import { thumbnailOf } from '@/lib/exercisePictures';

import type { ExerciseThumbnailProps } from './ExerciseThumbnail';

/** In a browser expo-image measures itself and renders twice, for each card at each keystroke. */
export function ExerciseThumbnail({ exerciseId, size }: ExerciseThumbnailProps): ReactElement {
  const source = thumbnailOf(exerciseId) as { uri: string } | undefined;
  const style = {
    width: size,
    height: size,
    flex: 'none',
    borderRadius: radius.control,
    // A background that can't be fetched leaves a plain tile, where an image would show as broken.
    background: `${source ? `url("${source.uri}") center / contain` : ''} ${pictureBackdrop}`,
  };
  return <div style={style} />;
}
