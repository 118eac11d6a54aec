import { useDeferredValue, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { size, space } from '@/constants/theme';
import type { Exercise } from '@shared/exercises';

import { screenStyles } from '../ui/Screen';
import { ExerciseCard, type ExerciseCardProps } from './ExerciseCard';

/** As many as the tallest phone shows under the header. */
const FIRST_ROWS = 3;

/** Out of sight while the header is in use, so it can change after the cards above it. */
function LaterCard({ exercise, ...rest }: ExerciseCardProps): ReactElement {
  return <ExerciseCard {...rest} exercise={useDeferredValue(exercise)} />;
}

interface Props extends Pick<ExerciseCardProps, 'onOpen' | 'onPick'> {
  exercises: readonly Exercise[];
  /** The controls that choose the exercises. */
  header: ReactElement;
}

/** Cards in two columns, or in one with large text. */
export function ExerciseGrid({ exercises, header, onOpen, onPick }: Props): ReactElement {
  const window = useWindowDimensions();
  const columns = window.fontScale > 1.3 ? 1 : 2;
  const row = Math.min(window.width, size.column) - 2 * space.lg;
  const width = (row - (columns - 1) * space.md) / columns;
  return (
    <FlatList
      key={columns}
      data={exercises}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      // By position, so that a new search rewrites the cards instead of replacing them.
      keyExtractor={(_exercise, index) => String(index)}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => {
        const Card = index < FIRST_ROWS * columns ? ExerciseCard : LaterCard;
        return <Card exercise={item} width={width} onOpen={onOpen} onPick={onPick} />;
      }}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: space.md } });
