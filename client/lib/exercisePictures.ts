/// <reference types="expo/types/metro-require" />
import { exerciseById } from '@shared/exercises';

// Metro gives a number for each file on a phone, and its address in a browser.
const bundled = require.context('../../assets/exercises', false);

export function clipOf(animationAsset: string): number | string {
  return bundled<number | string>(`./${animationAsset}`);
}

/** A sheet from a newer version of the app can name an exercise that this one has no picture of. */
export function thumbnailOf(exerciseId: string): number | { uri: string } | undefined {
  return exerciseById(exerciseId) && bundled<number | { uri: string }>(`./${exerciseId}.webp`);
}
