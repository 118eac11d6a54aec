import { fireEvent, render, screen } from '@testing-library/react-native';
import { player } from 'expo-video';
import { AppState } from 'react-native';

import { exerciseById } from '@shared/exercises';

import { ExerciseAnimation } from './ExerciseAnimation';

it('loops beside the user’s music, and plays again after the background unless paused', () => {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const comeBack = () => listeners.forEach((listener) => listener('active'));

  render(<ExerciseAnimation exercise={exerciseById('push-up')} />);
  expect(player).toMatchObject({
    source: 'push-up.mp4',
    loop: true,
    muted: true,
    audioMixingMode: 'mixWithOthers',
  });
  comeBack();
  expect(player.play).toHaveBeenCalledTimes(2);

  fireEvent.press(screen.getByLabelText('Pause the animation'));
  comeBack();
  expect([player.play.mock.calls.length, player.pause.mock.calls.length]).toEqual([2, 1]);
});
