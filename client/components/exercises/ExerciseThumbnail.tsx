import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { pictureBackdrop, radius } from '@/constants/theme';
import { thumbnailOf } from '@/lib/exercisePictures';

export interface ExerciseThumbnailProps {
  exerciseId: string;
  size: number;
}

/** It always stands beside the exercise's name, so a screen reader skips it. */
export function ExerciseThumbnail({ exerciseId, size }: ExerciseThumbnailProps): ReactElement {
  return (
    <Image
      source={thumbnailOf(exerciseId)}
      recyclingKey={exerciseId}
      accessibilityLabel=""
      cachePolicy="memory"
      style={{
        width: size,
        height: size,
        borderRadius: radius.control,
        backgroundColor: pictureBackdrop,
      }}
    />
  );
}
